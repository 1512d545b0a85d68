mod joining;
mod management;
mod member_list;
mod share_counts;

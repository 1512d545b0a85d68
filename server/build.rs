fn main() {
    // `sqlx::migrate!` embeds the migrations, and the query macros read their column types.
    println!("cargo:rerun-if-changed=migrations");
    println!("cargo:rerun-if-changed=sqlx.toml");
}

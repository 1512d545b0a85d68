//! The demo's groups, with their members.

use chrono::{Months, NaiveDate, NaiveTime, TimeDelta, Timelike};
use zur::domain::{Cycle, DrawTime, Santim, Timestamp, Timezone, Visibility};

use super::accounts::*;

pub const WEEKLY_GROUP: &str = "Merkato Traders";
pub const DAILY_GROUP: &str = "Bole Taxi Drivers";
pub const MONTHLY_GROUP: &str = "የቢሮ እቁብ";
/// It ended yesterday, so its payouts are still in the review queue.
pub const RECENT_GROUP: &str = "Holiday Savings";

/// From start-up to the next draw of [`DAILY_GROUP`], to within a minute.
const LIVE_DRAW_DELAY: TimeDelta = TimeDelta::minutes(6);

#[derive(Clone, Copy, PartialEq)]
pub enum Stage {
    AwaitingReview,
    Rejected {
        reason: &'static str,
    },
    /// Verified if it is public.
    Open,
    Started,
}

#[derive(Clone, Copy)]
pub struct GroupPlan {
    pub name: &'static str,
    pub description: &'static str,
    pub visibility: Visibility,
    pub cycle: Cycle,
    pub share_amount: Santim,
    pub start_date: NaiveDate,
    pub draw_time: DrawTime,
    pub stage: Stage,
    /// Members and their share counts. The first is the organizer.
    pub holdings: &'static [(DisplayName, u32)],
    pub available_share_count: u32,
    pub pending_requests: &'static [(DisplayName, u32)],
    /// Members who have paid nothing from the given round on.
    pub first_unpaid_rounds: &'static [(DisplayName, u32)],
}

impl GroupPlan {
    pub fn count_shares(&self) -> u32 {
        let held_share_count: u32 = self.holdings.iter().map(|(_, count)| count).sum();
        held_share_count + self.available_share_count
    }
}

pub fn build_group_plans(now: Timestamp) -> Vec<GroupPlan> {
    let base = GroupPlan {
        name: "",
        description: "",
        visibility: Visibility::Private,
        cycle: Cycle::Weekly,
        share_amount: Santim::from_birr(500),
        start_date: now.to_local_date(Timezone::ADDIS_ABABA),
        draw_time: build_draw_time(18, 0),
        stage: Stage::Open,
        holdings: &[],
        available_share_count: 0,
        pending_requests: &[],
        first_unpaid_rounds: &[],
    };
    let live_draw_at = (now + LIVE_DRAW_DELAY).to_date_time();
    let live_draw_at = live_draw_at.with_timezone(&Timezone::ADDIS_ABABA.0);
    let live_draw_time = build_draw_time(live_draw_at.hour(), live_draw_at.minute());
    [
        build_started_plans(base, live_draw_time),
        build_organizer_plans(base),
        build_public_plans(base),
    ]
    .concat()
}

fn build_draw_time(hour: u32, minute: u32) -> DrawTime {
    DrawTime(NaiveTime::from_hms_opt(hour, minute, 0).expect("hour or minute is out of range"))
}

#[rustfmt::skip]
fn build_started_plans(base: GroupPlan, live_draw_time: DrawTime) -> Vec<GroupPlan> {
    let today = base.start_date;
    let base = GroupPlan { stage: Stage::Started, ..base };
    vec![
        GroupPlan {
            name: "Tesfaye Family",
            description: "Five months of saving for the holidays.",
            cycle: Cycle::Monthly,
            share_amount: Santim::from_birr(1_000),
            start_date: today - Months::new(6) + TimeDelta::days(9),
            holdings: &[(ALMAZ, 1), (MEMBER, 1), (KALEB, 2), (HANA, 1)],
            ..base
        },
        GroupPlan {
            name: MONTHLY_GROUP,
            description: "የሥራ ባልደረቦች ወርሃዊ እቁብ። መዋጮው በየወሩ በደመወዝ ቀን ይከፈላል።",
            cycle: Cycle::Monthly,
            share_amount: Santim::from_birr(300),
            start_date: today - Months::new(5),
            holdings: &[(HANA, 3), (BETELHEM, 3), (MEMBER, 1), (TOLOSA, 3), (NURIA, 2)],
            first_unpaid_rounds: &[(MEMBER, 6), (NURIA, 6)],
            ..base
        },
        GroupPlan {
            name: WEEKLY_GROUP,
            description: "Stall owners of Merkato's spice market. Please pay before each draw.",
            start_date: today - TimeDelta::days(24),
            holdings: &[
                (ORGANIZER, 1), (MEMBER, 1), (MARTA, 2), (ABEL, 1),
                (YONAS, 1), (BETELHEM, 1), (HANA, 1), (TOLOSA, 2),
            ],
            first_unpaid_rounds: &[(MEMBER, 4), (YONAS, 3), (ORGANIZER, 5)],
            ..base
        },
        GroupPlan {
            name: DAILY_GROUP,
            description: "A daily equb for drivers on the Bole line.",
            cycle: Cycle::Daily,
            share_amount: Santim::from_birr(100),
            start_date: today - TimeDelta::days(11),
            draw_time: live_draw_time,
            holdings: &[
                (KALEB, 5), (YONAS, 5), (MEMBER, 2), (ABEL, 5),
                (TOLOSA, 5), (NURIA, 4), (ORGANIZER, 4),
            ],
            first_unpaid_rounds: &[(MEMBER, 12), (ABEL, 12)],
            ..base
        },
        GroupPlan {
            name: RECENT_GROUP,
            cycle: Cycle::Daily,
            share_amount: Santim::from_birr(250),
            start_date: today - TimeDelta::days(4),
            holdings: &[(MARTA, 1), (MEMBER, 1), (YONAS, 2)],
            first_unpaid_rounds: &[(YONAS, 1)],
            ..base
        },
    ]
}

#[rustfmt::skip]
fn build_organizer_plans(base: GroupPlan) -> Vec<GroupPlan> {
    let today = base.start_date;
    vec![
        GroupPlan {
            name: "Saris Neighbours",
            description: "For the households of our block.",
            start_date: today + TimeDelta::days(10),
            holdings: &[(ORGANIZER, 2), (MARTA, 1), (ALMAZ, 2)],
            available_share_count: 5,
            pending_requests: &[(NURIA, 2), (KALEB, 1), (BETELHEM, 1)],
            ..base
        },
        GroupPlan {
            name: "Kazanchis Café Owners",
            share_amount: Santim::from_birr(2_000),
            start_date: today + TimeDelta::days(3),
            holdings: &[(ORGANIZER, 2), (ABEL, 1), (HANA, 2), (TOLOSA, 1)],
            ..base
        },
        GroupPlan {
            name: "Quick Savings",
            visibility: Visibility::Public,
            start_date: today + TimeDelta::days(20),
            stage: Stage::Rejected { reason: "Please describe who this group is for." },
            holdings: &[(ORGANIZER, 1)],
            available_share_count: 11,
            ..base
        },
    ]
}

#[rustfmt::skip]
fn build_public_plans(base: GroupPlan) -> Vec<GroupPlan> {
    let today = base.start_date;
    let base = GroupPlan { visibility: Visibility::Public, ..base };
    vec![
        GroupPlan {
            name: "Piassa Shop Owners",
            description: "Jewellers, tailors and booksellers of Piassa, saving to restock.",
            share_amount: Santim::from_birr(1_000),
            start_date: today + TimeDelta::days(7),
            holdings: &[(MARTA, 3), (ABEL, 3), (NURIA, 3), (KALEB, 3), (HANA, 3), (ALMAZ, 3)],
            available_share_count: 2,
            ..base
        },
        GroupPlan {
            name: "የመምህራን ዕቁብ",
            description: "ለአዲስ አበባ መምህራን የተዘጋጀ ወርሃዊ እቁብ።",
            cycle: Cycle::Monthly,
            share_amount: Santim::from_birr(2_500),
            start_date: today + TimeDelta::days(21),
            holdings: &[(BETELHEM, 3), (ALMAZ, 2), (TOLOSA, 2)],
            available_share_count: 5,
            ..base
        },
        GroupPlan {
            name: "Shiro Meda Weavers",
            description: "A small amount each day, for thread and loom repairs.",
            cycle: Cycle::Daily,
            share_amount: Santim::from_birr(100),
            start_date: today + TimeDelta::days(5),
            holdings: &[(TOLOSA, 5), (KALEB, 5), (ABEL, 4), (HANA, 4), (NURIA, 3)],
            available_share_count: 9,
            ..base
        },
        GroupPlan {
            name: "የሐዋሳ ወጣቶች እቁብ",
            description: "የራሳቸውን ሥራ ለመጀመር ለሚቆጥቡ ወጣቶች።",
            share_amount: Santim::from_birr(200),
            start_date: today + TimeDelta::days(14),
            holdings: &[(HANA, 2), (KALEB, 2)],
            available_share_count: 12,
            ..base
        },
        GroupPlan {
            name: "Adama Grain Traders",
            description: "Wholesalers of teff and wheat, saving for the harvest season.",
            share_amount: Santim::from_birr(5_000),
            start_date: today + TimeDelta::days(18),
            stage: Stage::AwaitingReview,
            holdings: &[(TOLOSA, 2)],
            available_share_count: 22,
            ..base
        },
        GroupPlan {
            name: "የነርሶች እቁብ",
            description: "ለሆስፒታል ነርሶችና አዋላጆች።",
            cycle: Cycle::Monthly,
            share_amount: Santim::from_birr(1_500),
            start_date: today + TimeDelta::days(25),
            stage: Stage::AwaitingReview,
            holdings: &[(ALMAZ, 1)],
            available_share_count: 9,
            ..base
        },
    ]
}

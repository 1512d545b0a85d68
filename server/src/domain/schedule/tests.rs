use chrono::{Datelike, NaiveTime};
use proptest::prelude::*;
use serde::Deserialize;

use super::*;
use crate::domain::test_inputs::{create_property_config, read_vectors};

const ROUND_COUNT: u32 = 100;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Vector {
    name: String,
    cycle: Cycle,
    start_date: NaiveDate,
    draw_time: DrawTime,
    timezone: Timezone,
    expected_rounds: Vec<ScheduledRound>,
}

#[test]
fn rounds_match_the_vectors() {
    for vector in read_vectors::<Vector>("schedule.json", "") {
        let schedule = Schedule {
            cycle: vector.cycle,
            start_date: vector.start_date,
            draw_time: vector.draw_time,
            timezone: vector.timezone,
        };

        let rounds = schedule.compute_rounds(vector.expected_rounds.len() as u32);

        assert_eq!(rounds, vector.expected_rounds, "{}", vector.name);
    }
}

fn generate_schedule(cycles: &'static [Cycle]) -> impl Strategy<Value = Schedule> {
    let fields = (
        prop::sample::select(cycles),
        0..3_000u64,
        (0..24u32, 0..60u32),
        prop::sample::select(&chrono_tz::TZ_VARIANTS[..]),
    );
    fields.prop_map(|(cycle, day_count, (hour, minute), timezone)| Schedule {
        cycle,
        start_date: NaiveDate::from_ymd_opt(2027, 1, 1).unwrap() + Days::new(day_count),
        draw_time: DrawTime(NaiveTime::from_hms_opt(hour, minute, 0).unwrap()),
        timezone: Timezone(timezone),
    })
}

fn list_day_gaps(schedule: Schedule) -> Vec<i64> {
    let rounds = schedule.compute_rounds(ROUND_COUNT);
    rounds
        .windows(2)
        .map(|pair| (pair[1].due_date - pair[0].due_date).num_days())
        .collect()
}

const ALL_CYCLES: &[Cycle] = &[Cycle::Daily, Cycle::Weekly, Cycle::Monthly];

proptest! {
    #![proptest_config(create_property_config())]

    #[test]
    fn first_round_is_due_on_the_start_date(schedule in generate_schedule(ALL_CYCLES)) {
        prop_assert_eq!(schedule.compute_round(1).due_date, schedule.start_date);
    }

    #[test]
    fn draws_are_in_strictly_increasing_order(schedule in generate_schedule(ALL_CYCLES)) {
        let rounds = schedule.compute_rounds(ROUND_COUNT);

        prop_assert!(rounds.is_sorted_by(|earlier, later| earlier.draw_at < later.draw_at));
    }

    #[test]
    fn daily_rounds_are_one_day_apart(schedule in generate_schedule(&[Cycle::Daily])) {
        prop_assert_eq!(list_day_gaps(schedule), [1; 99]);
    }

    #[test]
    fn weekly_rounds_are_seven_days_apart(schedule in generate_schedule(&[Cycle::Weekly])) {
        prop_assert_eq!(list_day_gaps(schedule), [7; 99]);
    }

    #[test]
    fn monthly_rounds_skip_no_month(schedule in generate_schedule(&[Cycle::Monthly])) {
        for round in schedule.compute_rounds(ROUND_COUNT) {
            let expected_month = (schedule.start_date.month0() + round.number - 1) % 12;
            prop_assert_eq!(round.due_date.month0(), expected_month);
        }
    }

    #[test]
    fn monthly_rounds_keep_the_start_day_or_the_month_end(schedule in generate_schedule(&[Cycle::Monthly])) {
        for round in schedule.compute_rounds(ROUND_COUNT) {
            let last_day = round.due_date.num_days_in_month().into();
            prop_assert_eq!(round.due_date.day(), schedule.start_date.day().min(last_day));
        }
    }
}

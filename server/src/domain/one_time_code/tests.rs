use super::*;

const START: Timestamp = Timestamp::from_unix_milliseconds(1_800_000_000_000);

/// Requests a code at `now` and makes `attempt_count` incorrect attempts.
fn fail_attempts(code_state: &mut CodeState, attempt_count: u32, now: Timestamp) {
    code_state.record_request("hash".to_owned(), now).unwrap();
    for _ in 0..attempt_count {
        code_state.record_attempt(now).unwrap();
    }
}

#[test]
fn typed_code_ignores_spaces_and_hyphens() {
    assert_eq!(parse_code(" 123 - 456\n"), Ok("123456".to_owned()));
}

#[test]
fn typed_code_with_five_digits_is_invalid() {
    assert_eq!(parse_code("12345"), Err(OneTimeCodeError::CodeInvalid));
}

#[test]
fn new_code_does_not_reset_the_attempt_count() {
    let mut code_state = CodeState::new(START);
    fail_attempts(&mut code_state, 4, START);

    fail_attempts(&mut code_state, 1, START);

    assert_eq!(code_state.unlock_at, Some(START + TimeDelta::minutes(15)));
}

#[test]
fn correct_fifth_attempt_leaves_the_number_unlocked() {
    let mut code_state = CodeState::new(START);
    fail_attempts(&mut code_state, 5, START);

    code_state.record_success("hash").unwrap();

    assert_eq!(code_state.unlock_at, None);
}

#[test]
fn twenty_incorrect_attempts_lock_the_number_for_the_day() {
    let mut code_state = CodeState::new(START);

    for hour in 0..4 {
        fail_attempts(&mut code_state, 5, START + TimeDelta::hours(hour));
    }

    assert_eq!(code_state.unlock_at, Some(START + TimeDelta::days(1)));
}

#[test]
fn code_replaced_during_its_check_is_not_accepted() {
    let mut code_state = CodeState::new(START);
    fail_attempts(&mut code_state, 1, START);
    code_state
        .record_request("newer".to_owned(), START)
        .unwrap();

    let result = code_state.record_success("hash");

    assert_eq!(result, Err(OneTimeCodeError::CodeExpired));
}

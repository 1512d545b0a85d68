//! Demo data, built through the services.

use zur::accounts::profile::{set_role, update_profile};
use zur::accounts::queries::ProfileChanges;
use zur::auth::sessions::open_session;
use zur::domain::{Language, PhoneNumber, Role};
use zur::state::AppState;
use zur_test_support::{AdjustableClock, FakeProvider};

pub struct TestLogin {
    pub phone: &'static str,
    pub description: &'static str,
}

pub const TEST_LOGINS: &[TestLogin] = &[
    TestLogin {
        phone: "0911000001",
        description: "Member",
    },
    TestLogin {
        phone: "0911000003",
        description: "Reviewer",
    },
];

pub async fn create_demo_data(
    state: &AppState,
    _clock: &AdjustableClock,
    _provider: &FakeProvider,
) -> anyhow::Result<()> {
    for login in TEST_LOGINS {
        let phone = PhoneNumber::parse(login.phone)?;
        let session = open_session(state, phone, "Demo".to_owned(), Language::En).await?;
        let changes = ProfileChanges {
            display_name: Some(login.description.to_owned()),
            ..ProfileChanges::default()
        };
        update_profile(state, session.user_id, changes).await?;
    }
    let reviewer_phone = PhoneNumber::parse(TEST_LOGINS[1].phone)?;
    set_role(&state.database, reviewer_phone, Role::Reviewer).await?;
    Ok(())
}

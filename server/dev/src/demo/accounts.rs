use std::collections::HashMap;

use uuid::Uuid;
use zur::accounts::profile::{set_role, update_profile};
use zur::accounts::queries::ProfileChanges;
use zur::auth::sessions::{authenticate_access_token, open_session, revoke_session};
use zur::domain::{Language, PhoneNumber, Role};
use zur::state::AppState;

/// Identifies a demo account.
pub type DisplayName = &'static str;

pub const MEMBER: DisplayName = "Selam Tesfaye";
pub const ORGANIZER: DisplayName = "Dawit Alemu";
pub const REVIEWERS: [DisplayName; 2] = ["Meron Assefa", "Henok Bekele"];
const NEW_MEMBER: DisplayName = "Liya Getachew";

pub const ABEL: DisplayName = "Abel Kebede";
pub const ALMAZ: DisplayName = "አልማዝ ወልዴ";
pub const BETELHEM: DisplayName = "ቤተልሔም አሰፋ";
pub const HANA: DisplayName = "ሐና ግርማ";
pub const KALEB: DisplayName = "Kaleb Mulugeta";
pub const MARTA: DisplayName = "Marta Haile";
pub const NURIA: DisplayName = "Nuria Ahmed";
pub const TOLOSA: DisplayName = "Tolosa Gemechu";
pub const YONAS: DisplayName = "Yonas Tadesse";
const OTHER_MEMBERS: [DisplayName; 9] = [
    ABEL, ALMAZ, BETELHEM, HANA, KALEB, MARTA, NURIA, TOLOSA, YONAS,
];

pub struct TestLogin {
    pub phone: &'static str,
    pub display_name: DisplayName,
    pub description: &'static str,
}

pub const TEST_LOGINS: &[TestLogin] = &[
    TestLogin {
        phone: "0911000001",
        display_name: MEMBER,
        description: "member with dues in three groups, and a draw in a few minutes",
    },
    TestLogin {
        phone: "0911000002",
        display_name: ORGANIZER,
        description: "organizer with pending requests, and a group that is ready to start",
    },
    TestLogin {
        phone: "0911000003",
        display_name: REVIEWERS[0],
        description: "reviewer",
    },
    TestLogin {
        phone: "0911000004",
        display_name: REVIEWERS[1],
        description: "second reviewer",
    },
    TestLogin {
        phone: "0911000005",
        display_name: NEW_MEMBER,
        description: "member with no groups",
    },
];

/// Returns the id of each account.
pub async fn create_accounts(state: &AppState) -> anyhow::Result<HashMap<DisplayName, Uuid>> {
    let logins = TEST_LOGINS
        .iter()
        .map(|login| (login.phone.to_owned(), login.display_name));
    let other_members = (10..).map(|number| format!("09110000{number}"));

    let mut user_ids = HashMap::new();
    for (phone, display_name) in logins.chain(other_members.zip(OTHER_MEMBERS)) {
        let user_id = create_account(state, PhoneNumber::parse(&phone)?, display_name).await?;
        user_ids.insert(display_name, user_id);
    }
    Ok(user_ids)
}

async fn create_account(
    state: &AppState,
    phone: PhoneNumber,
    display_name: DisplayName,
) -> anyhow::Result<Uuid> {
    let opened = open_session(state, phone.clone(), "Demo".to_owned(), Language::En).await?;
    let session = authenticate_access_token(state, &opened.tokens.access_token).await?;
    revoke_session(state, session.user_id, session.id).await?;

    let changes = ProfileChanges {
        display_name: Some(display_name.to_owned()),
        show_phone: Some([ORGANIZER, MARTA, NURIA].contains(&display_name)),
        ..ProfileChanges::default()
    };
    update_profile(state, session.user_id, changes).await?;
    if REVIEWERS.contains(&display_name) {
        set_role(&state.database, phone, Role::Reviewer).await?;
    }
    Ok(session.user_id)
}

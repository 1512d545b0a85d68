//! Enumerations that have the same camelCase text in the API and in the database.

macro_rules! define_text_enum {
    ($name:ident { $($variant:ident),+ }) => {
        #[derive(
            Debug,
            Clone,
            Copy,
            PartialEq,
            Eq,
            Hash,
            serde::Serialize,
            serde::Deserialize,
            sqlx::Type,
            utoipa::ToSchema,
        )]
        #[serde(rename_all = "camelCase")]
        #[sqlx(rename_all = "camelCase")]
        pub enum $name {
            $($variant),+
        }
    };
}
pub(crate) use define_text_enum;

define_text_enum! { Language { En, Am } }
define_text_enum! { ReminderLead { SameDay, DayBefore, Off } }
define_text_enum! { Role { Member, Reviewer } }
define_text_enum! { PushPlatform { Ios, Android } }
define_text_enum! { Visibility { Public, Private } }
define_text_enum! { GroupStatus { Draft, PendingReview, Open, Active, Completed, Cancelled } }
define_text_enum! { MembershipStatus { Pending, Active, Removed, Left } }
define_text_enum! { PaymentStatus { Initiated, Confirmed, Failed, Expired } }
define_text_enum! { PayoutKind { Pot, Refund } }
define_text_enum! { PayoutStatus { Pending, Sent, Confirmed } }
define_text_enum! { PayoutAccountKind { Wallet, Bank } }
define_text_enum! {
    AuditAction {
        GroupApproved,
        GroupRejected,
        PayoutClaimed,
        PayoutClaimedWithShortfall,
        PayoutConfirmed,
        PayoutFailed,
        PayoutHeld,
        PayoutReleased
    }
}
define_text_enum! { ReceiptKind { Payment, Payout, Statement } }

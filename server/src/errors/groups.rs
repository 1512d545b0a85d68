use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Debug, thiserror::Error, Serialize, ToSchema)]
#[serde(tag = "code", rename_all = "snake_case")]
pub enum GroupError {
    #[error("no open group has this join code")]
    JoinCodeNotFound,
    #[error("a reviewer cannot review a group that they organize")]
    OwnGroupReview,

    #[error("the group's status must be draft")]
    GroupNotDraft,
    #[error("the group's status must be pendingReview")]
    GroupNotInReview,
    #[error("the group's status must be open")]
    GroupNotOpen,
    #[error("the group's status must be draft or open")]
    GroupNotEditable,
    #[error("the group's visibility must be private")]
    GroupNotPrivate,
    #[error("the group has started")]
    GroupAlreadyStarted,
    #[error("the group is cancelled")]
    GroupCancelled,

    #[error("the first draw of startDate and drawTime is not in the future")]
    StartDatePassed,
    #[error("{available_share_count} shares are not filled")]
    #[serde(rename_all = "camelCase")]
    GroupNotFull { available_share_count: u32 },
    #[error("{member_count} members have not accepted the current termsVersion")]
    #[serde(rename_all = "camelCase")]
    TermsNotAccepted { member_count: u32 },

    #[error("totalShares must be at least the {minimum} shares that members hold")]
    TotalSharesBelowHeld { minimum: u32 },
    #[error("maxSharesPerMember must be at least the {minimum} shares that one member holds")]
    MaxSharesBelowHeld { minimum: u32 },

    #[error("termsVersion is not the group's current version, {terms_version}")]
    #[serde(rename_all = "camelCase")]
    TermsOutdated { terms_version: u32 },
    #[error("only {available_share_count} shares are available")]
    #[serde(rename_all = "camelCase")]
    NotEnoughShares { available_share_count: u32 },
    #[error("a user can be in at most {maximum} unfinished groups")]
    TooManyGroups { maximum: u32 },
    #[error("the user already has an active or pending membership of this group")]
    AlreadyMember,
    #[error("the membership has no pending request")]
    RequestNotPending,
    #[error("shares is not the request's current share count, {share_count}")]
    #[serde(rename_all = "camelCase")]
    RequestChanged { share_count: u32 },
    #[error("the membership has ended or is not yet approved")]
    MembershipNotActive,
    #[error("the organizer cannot leave or be removed; cancel the group instead")]
    OrganizerCannotLeave,
}

impl GroupError {
    pub(super) fn get_status_code(&self) -> StatusCode {
        match self {
            Self::JoinCodeNotFound => StatusCode::NOT_FOUND,
            Self::OwnGroupReview => StatusCode::FORBIDDEN,
            _ => StatusCode::CONFLICT,
        }
    }
}

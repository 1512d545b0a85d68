//! The text of a push. The phone's operating system shows it without running the app, so the server
//! words it. The inbox's text is in the app's translations.

use chrono::{Datelike, NaiveDate};

use crate::domain::notification::{GroupEvent, NotificationBody, PayoutEvent};
use crate::domain::{Language, PayoutKind};

pub struct PushText {
    pub title: String,
    pub body: String,
}

pub fn format_push_text(body: &NotificationBody, language: Language) -> PushText {
    let (title, body) = match language {
        Language::En => format_english_text(body),
        Language::Am => format_amharic_text(body),
    };
    PushText {
        title: title.to_owned(),
        body,
    }
}

fn format_english_text(body: &NotificationBody) -> (&str, String) {
    use NotificationBody::*;
    match body {
        DuesUpcoming {
            amount, due_date, ..
        } => (
            "Dues reminder",
            format!(
                "{amount} birr is due on {}.",
                format_date(*due_date, Language::En)
            ),
        ),
        DuesOverdue { amount, .. } => (
            "Dues overdue",
            format!("{amount} birr is overdue. Pay now to keep your equb on track."),
        ),
        PaymentConfirmed { amount, .. } => (
            "Payment confirmed",
            format!("We received {amount} birr. Your receipt is ready."),
        ),
        PaymentFailed { amount, .. } => (
            "Payment failed",
            format!("Your payment of {amount} birr did not go through. Your dues are unchanged."),
        ),
        PaymentExpired { amount, .. } => (
            "Payment expired",
            format!("Your payment of {amount} birr was not completed in time."),
        ),
        DrawWon {
            group_name,
            round_number,
            amount,
            ..
        } => (
            "You won the draw!",
            format!("Round {round_number} of {group_name} is yours. You receive {amount} birr."),
        ),
        RoundDrawn {
            group_name,
            round_number,
            winner_share_index,
            ..
        } => (
            group_name,
            format!("Share {winner_share_index} won round {round_number}."),
        ),
        PayoutUpdated {
            event,
            payout_kind,
            amount,
            ..
        } => (
            match payout_kind {
                PayoutKind::Pot => "Your payout",
                PayoutKind::Refund => "Your refund",
            },
            match event {
                PayoutEvent::Held => format!("{amount} birr is on hold. Open Zur to see why."),
                PayoutEvent::Released => format!("{amount} birr is no longer on hold."),
                PayoutEvent::Sent => format!("{amount} birr is on its way to you."),
                PayoutEvent::TransferFailed => {
                    format!("The transfer of {amount} birr failed. Check your payout account.")
                }
                PayoutEvent::Confirmed => {
                    format!("{amount} birr is confirmed. Your receipt is ready.")
                }
            },
        ),
        PayoutAccountChanged => (
            "Payout account changed",
            "If this was not you, change it back within 24 hours.".to_owned(),
        ),
        GroupUpdated {
            event, group_name, ..
        } => (group_name, get_group_texts(*event).0.to_owned()),
    }
}

fn format_amharic_text(body: &NotificationBody) -> (&str, String) {
    use NotificationBody::*;
    match body {
        DuesUpcoming {
            amount, due_date, ..
        } => (
            "የመዋጮ ማስታወሻ",
            format!(
                "{amount} ብር {} ይከፈላል።",
                format_date(*due_date, Language::Am)
            ),
        ),
        DuesOverdue { amount, .. } => (
            "ጊዜው ያለፈበት መዋጮ",
            format!("{amount} ብር የመክፈያ ጊዜው አልፏል። እባክዎ አሁን ይክፈሉ።"),
        ),
        PaymentConfirmed { amount, .. } => {
            ("ክፍያው ተረጋግጧል", format!("{amount} ብር ደርሶናል። ደረሰኝዎ ዝግጁ ነው።"))
        }
        PaymentFailed { amount, .. } => (
            "ክፍያው አልተሳካም",
            format!("የ{amount} ብር ክፍያዎ አልተሳካም። መዋጮዎ አልተቀየረም።"),
        ),
        PaymentExpired { amount, .. } => {
            ("የክፍያው ጊዜ አልፏል", format!("የ{amount} ብር ክፍያዎ በጊዜው አልተጠናቀቀም።"))
        }
        DrawWon {
            group_name,
            round_number,
            amount,
            ..
        } => (
            "ዕጣው ደርሶዎታል!",
            format!("የ{group_name} ዙር {round_number} የእርስዎ ነው። {amount} ብር ይቀበላሉ።"),
        ),
        RoundDrawn {
            group_name,
            round_number,
            winner_share_index,
            ..
        } => (
            group_name,
            format!("የዙር {round_number} ዕጣ ለድርሻ {winner_share_index} ወጥቷል።"),
        ),
        PayoutUpdated {
            event,
            payout_kind,
            amount,
            ..
        } => (
            match payout_kind {
                PayoutKind::Pot => "የእቁብ ገንዘብዎ",
                PayoutKind::Refund => "ተመላሽ ገንዘብዎ",
            },
            match event {
                PayoutEvent::Held => format!("{amount} ብር ለጊዜው ታግዷል። ምክንያቱን በዙር ይመልከቱ።"),
                PayoutEvent::Released => format!("የ{amount} ብር እገዳ ተነስቷል።"),
                PayoutEvent::Sent => format!("{amount} ብር እየተላከልዎ ነው።"),
                PayoutEvent::TransferFailed => {
                    format!("የ{amount} ብር ዝውውር አልተሳካም። የመቀበያ ሂሳብዎን ያረጋግጡ።")
                }
                PayoutEvent::Confirmed => format!("{amount} ብር ተረጋግጧል። ደረሰኝዎ ዝግጁ ነው።"),
            },
        ),
        PayoutAccountChanged => (
            "የመቀበያ ሂሳብ ተቀይሯል",
            "የቀየሩት እርስዎ ካልሆኑ በ24 ሰዓት ውስጥ መልሰው ይቀይሩት።".to_owned(),
        ),
        GroupUpdated {
            event, group_name, ..
        } => (group_name, get_group_texts(*event).1.to_owned()),
    }
}

/// Returns the English and the Amharic text.
fn get_group_texts(event: GroupEvent) -> (&'static str, &'static str) {
    use GroupEvent::*;
    match event {
        Approved => ("Your group is verified and open.", "እቁብዎ ተረጋግጦ ክፍት ሆኗል።"),
        Rejected => ("Your group needs changes.", "እቁብዎ ማስተካከያ ያስፈልገዋል።"),
        JoinRequested => ("A request is waiting for you.", "የእርስዎን መልስ የሚጠብቅ ጥያቄ አለ።"),
        MemberJoined => ("A new member joined.", "አዲስ አባል ተቀላቅለዋል።"),
        MemberLeft => ("A member left.", "አንድ አባል ወጥተዋል።"),
        SharesChanged => ("A member changed their shares.", "አንድ አባል ድርሻቸውን ቀይረዋል።"),
        Filled => ("All shares are taken.", "ሁሉም ድርሻዎች ተይዘዋል።"),
        RequestApproved => ("Your request was approved.", "ጥያቄዎ ተቀባይነት አግኝቷል።"),
        RequestDeclined => ("Your request was declined.", "ጥያቄዎ ተቀባይነት አላገኘም።"),
        MemberRemoved => ("The organizer removed you.", "ሰብሳቢው ከእቁቡ አስወጥተውዎታል።"),
        TermsChanged => ("Please read the new terms.", "እባክዎ አዲሱን ውል ያንብቡ።"),
        StartPostponed => ("The start was postponed.", "የሚጀመርበት ቀን ተራዝሟል።"),
        Started => ("Your equb has started.", "እቁብዎ ተጀምሯል።"),
        Cancelled => ("The group was cancelled.", "እቁቡ ተሰርዟል።"),
        Completed => ("Every share has had its turn.", "ለሁሉም ድርሻዎች ዕጣ ወጥቷል።"),
    }
}

fn format_date(date: NaiveDate, language: Language) -> String {
    const AMHARIC_MONTHS: [&str; 12] = [
        "ጃንዋሪ",
        "ፌብሩዋሪ",
        "ማርች",
        "ኤፕሪል",
        "ሜይ",
        "ጁን",
        "ጁላይ",
        "ኦገስት",
        "ሴፕቴምበር",
        "ኦክቶበር",
        "ኖቬምበር",
        "ዲሴምበር",
    ];
    match language {
        Language::En => date.format("%-d %B").to_string(),
        Language::Am => format!("{} {}", date.day(), AMHARIC_MONTHS[date.month0() as usize]),
    }
}

//! The text of documents in each language.

use chrono::{Datelike, NaiveDate};

use crate::domain::{Language, Santim, Timestamp, Timezone};

pub struct Labels {
    birr: &'static str,
    pub payment_receipt: &'static str,
    pub payout_receipt: &'static str,
    pub refund_receipt: &'static str,
    pub statement: &'static str,
    pub amount_paid: &'static str,
    pub amount_received: &'static str,
    pub amount_refunded: &'static str,
    pub period: &'static str,
    pub member: &'static str,
    pub date: &'static str,
    pub issued: &'static str,
    pub provider_reference: &'static str,
    pub transfer_reference: &'static str,
    pub draw: &'static str,
    pub winning_share: &'static str,
    pub split_heading: &'static str,
    pub pot_heading: &'static str,
    pub totals_heading: &'static str,
    pub rows_heading: &'static str,
    pub group: &'static str,
    pub item: &'static str,
    pub receipt: &'static str,
    pub round: &'static str,
    pub due_date: &'static str,
    pub shares: &'static str,
    pub amount_in_birr: &'static str,
    pub paid: &'static str,
    pub deducted: &'static str,
    pub received: &'static str,
    pub left_to_pay: &'static str,
    pub total: &'static str,
    pub payment: &'static str,
    pub deduction: &'static str,
    pub payout: &'static str,
    pub refund: &'static str,
    pub pot: &'static str,
    pub overdue_dues: &'static str,
    pub overpayment: &'static str,
    pub overpayment_note: &'static str,
    pub deduction_note: &'static str,
    pub refund_note: &'static str,
    pub statement_note: &'static str,
    pub empty_statement_note: &'static str,
    pub footer_note: &'static str,
    months: [&'static str; 12],
    date_time_separator: &'static str,
    pub format_page_number: fn(number: usize, count: usize) -> String,
}

impl Labels {
    pub fn get_for_language(language: Language) -> &'static Self {
        match language {
            Language::En => &ENGLISH,
            Language::Am => &AMHARIC,
        }
    }

    pub fn format_money(&self, amount: Santim) -> String {
        format!("{amount} {}", self.birr)
    }

    pub fn format_date(&self, date: NaiveDate) -> String {
        let month = self.months[date.month0() as usize];
        format!("{} {month} {}", date.day(), date.year())
    }

    pub fn format_date_time(&self, instant: Timestamp) -> String {
        let local = instant
            .to_date_time()
            .with_timezone(&Timezone::ADDIS_ABABA.0);
        let date = self.format_date(local.date_naive());
        format!(
            "{date}{} {}",
            self.date_time_separator,
            local.format("%H:%M")
        )
    }
}

static ENGLISH: Labels = Labels {
    birr: "birr",
    payment_receipt: "Payment receipt",
    payout_receipt: "Payout receipt",
    refund_receipt: "Refund receipt",
    statement: "Statement",
    amount_paid: "Amount paid",
    amount_received: "Amount received",
    amount_refunded: "Amount refunded",
    period: "Period",
    member: "Member",
    date: "Date",
    issued: "Issued",
    provider_reference: "Provider reference",
    transfer_reference: "Transfer reference",
    draw: "Draw",
    winning_share: "Winning share",
    split_heading: "How it was split",
    pot_heading: "From the pot to you",
    totals_heading: "Totals by group, in birr",
    rows_heading: "Transactions",
    group: "Group",
    item: "Item",
    receipt: "Receipt",
    round: "Round",
    due_date: "Due date",
    shares: "Shares",
    amount_in_birr: "Amount (birr)",
    paid: "Paid",
    deducted: "Deducted",
    received: "Received",
    left_to_pay: "left",
    total: "Total",
    payment: "Payment",
    deduction: "Deduction",
    payout: "Payout",
    refund: "Refund",
    pot: "Pot",
    overdue_dues: "Overdue dues",
    overpayment: "Paid above your dues",
    overpayment_note: "What you paid above your dues is refunded to your payout account.",
    deduction_note: "Your overdue dues in this group were paid from the pot.",
    refund_note: "This is the part of your payment that was above your dues.",
    statement_note: "Only confirmed transactions are listed. A deduction is an overdue due paid from a pot that you won; payouts are shown after deductions.",
    empty_statement_note: "There are no confirmed transactions in this period.",
    footer_note: "Issued by Zur. Gregorian dates, Addis Ababa time.",
    months: [
        "Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec",
    ],
    date_time_separator: ",",
    format_page_number: |number, count| format!("Page {number} of {count}"),
};

static AMHARIC: Labels = Labels {
    birr: "ብር",
    payment_receipt: "የክፍያ ደረሰኝ",
    payout_receipt: "የወሰዱት እቁብ ደረሰኝ",
    refund_receipt: "የተመላሽ ገንዘብ ደረሰኝ",
    statement: "የሂሳብ መግለጫ",
    amount_paid: "የተከፈለ መጠን",
    amount_received: "የተቀበሉት መጠን",
    amount_refunded: "የተመለሰ መጠን",
    period: "የጊዜ ክልል",
    member: "አባል",
    date: "ቀን",
    issued: "የተሰጠበት ቀን",
    provider_reference: "የክፍያ አቅራቢ ማጣቀሻ",
    transfer_reference: "የዝውውር ማጣቀሻ",
    draw: "ዕጣ",
    winning_share: "አሸናፊ ድርሻ",
    split_heading: "እንዴት እንደተከፋፈለ",
    pot_heading: "ከእቁቡ ገንዘብ የደረሰዎት",
    totals_heading: "ድምር በእቁብ፣ በብር",
    rows_heading: "እንቅስቃሴዎች",
    group: "እቁብ",
    item: "ዓይነት",
    receipt: "ደረሰኝ",
    round: "ዙር",
    due_date: "የመክፈያ ቀን",
    shares: "ድርሻ",
    amount_in_birr: "መጠን (ብር)",
    paid: "የከፈሉት",
    deducted: "የተቀነሰ",
    received: "የተቀበሉት",
    left_to_pay: "ቀሪ",
    total: "ድምር",
    payment: "ክፍያ",
    deduction: "ተቀናሽ",
    payout: "የወሰዱት እቁብ",
    refund: "ተመላሽ",
    pot: "የእቁብ መጠን",
    overdue_dues: "ጊዜው ያለፈበት መዋጮ",
    overpayment: "ከመዋጮ በላይ የተከፈለ",
    overpayment_note: "ከመዋጮዎ በላይ የከፈሉት ወደ መቀበያ ሂሳብዎ ይመለሳል።",
    deduction_note: "በዚህ እቁብ ጊዜው ያለፈበት መዋጮዎ ከእቁቡ ገንዘብ ተከፍሏል።",
    refund_note: "ይህ ከመዋጮዎ በላይ የከፈሉት ገንዘብ ነው።",
    statement_note: "የተረጋገጡ እንቅስቃሴዎች ብቻ ተዘርዝረዋል። ተቀናሽ ማለት ከደረሰዎት እቁብ የተከፈለ ጊዜው ያለፈበት መዋጮ ነው፤ የወሰዱት እቁብ የሚታየው ከተቀናሽ በኋላ ነው።",
    empty_statement_note: "በዚህ የጊዜ ክልል የተረጋገጠ እንቅስቃሴ የለም።",
    footer_note: "በዙር የተሰጠ። ቀኖች በጎርጎርዮሳዊ አቆጣጠር፣ ሰዓቶች በ24 ሰዓት አቆጣጠር (አዲስ አበባ) ናቸው።",
    months: [
        "ጃንዋ",
        "ፌብሩ",
        "ማርች",
        "ኤፕሪ",
        "ሜይ",
        "ጁን",
        "ጁላይ",
        "ኦገስ",
        "ሴፕቴ",
        "ኦክቶ",
        "ኖቬም",
        "ዲሴም",
    ],
    date_time_separator: "፣",
    format_page_number: |number, count| format!("ገጽ {number} ከ{count}"),
};

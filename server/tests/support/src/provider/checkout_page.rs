use super::store::{ProviderOutcome, ProviderPayment};

const PENDING_BUTTONS: &str = r#"<button name="action" value="pay" class="primary">Pay {amount} birr</button>
<button name="action" value="fail">Fail this payment</button>"#;
const SETTLED_BUTTONS: &str = r#"<p>Close this page to return to Zur.</p>
<button name="action" value="repeat">Repeat the webhook</button>"#;

/// Every inserted value is the provider's own, so none needs escaping.
pub(super) fn render_checkout_page(payment: &ProviderPayment) -> String {
    let (status, heading, buttons) = match payment.outcome {
        ProviderOutcome::Pending => ("pending", "Confirm your payment", PENDING_BUTTONS),
        ProviderOutcome::Confirmed { .. } => ("confirmed", "Payment complete", SETTLED_BUTTONS),
        ProviderOutcome::Failed => ("failed", "Payment failed", SETTLED_BUTTONS),
    };
    include_str!("checkout_page.html")
        .replace("{buttons}", buttons)
        .replace("{status}", status)
        .replace("{heading}", heading)
        .replace("{amount}", &payment.amount.to_string())
        .replace("{provider_ref}", &payment.provider_ref)
}

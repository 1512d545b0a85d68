use std::collections::HashMap;
use std::fs::File;
use std::io::{BufReader, Write};
use std::path::Path;

use serde::{Deserialize, Serialize};
use zur::domain::Santim;

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize)]
#[serde(tag = "status", rename_all = "camelCase")]
pub enum ProviderOutcome {
    Pending,
    #[serde(rename_all = "camelCase")]
    Confirmed {
        captured_amount: Santim,
    },
    Failed,
}

/// Serializes to the body of a webhook and of a status response.
#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub(super) struct ProviderPayment {
    pub provider_ref: String,
    pub amount: Santim,
    #[serde(flatten)]
    pub outcome: ProviderOutcome,
}

/// The provider's payments, with an optional journal that has one JSON line per change.
pub(super) struct PaymentStore {
    payments: HashMap<String, ProviderPayment>,
    journal: Option<File>,
}

impl PaymentStore {
    pub fn open(journal_path: Option<&Path>) -> anyhow::Result<Self> {
        let journal = journal_path
            .map(|path| {
                File::options()
                    .read(true)
                    .append(true)
                    .create(true)
                    .open(path)
            })
            .transpose()?;
        let mut payments = HashMap::new();
        if let Some(journal) = &journal {
            for entry in serde_json::Deserializer::from_reader(BufReader::new(journal)).into_iter()
            {
                let payment: ProviderPayment = entry?;
                payments.insert(payment.provider_ref.clone(), payment);
            }
        }
        Ok(Self { payments, journal })
    }

    pub fn create_payment(&mut self, amount: Santim) -> anyhow::Result<String> {
        let provider_ref = format!("FAKE{:08}", self.payments.len() + 1);
        self.save_payment(ProviderPayment {
            provider_ref: provider_ref.clone(),
            amount,
            outcome: ProviderOutcome::Pending,
        })?;
        Ok(provider_ref)
    }

    pub fn find_payment(&self, provider_ref: &str) -> Option<ProviderPayment> {
        self.payments.get(provider_ref).cloned()
    }

    pub fn save_payment(&mut self, payment: ProviderPayment) -> anyhow::Result<()> {
        if let Some(journal) = &mut self.journal {
            journal.write_all((serde_json::to_string(&payment)? + "\n").as_bytes())?;
        }
        self.payments.insert(payment.provider_ref.clone(), payment);
        Ok(())
    }
}

use std::fs;
use std::path::{Path, PathBuf};

use anyhow::{Context, ensure};
use rand::distr::{Alphanumeric, SampleString};
use serde::{Deserialize, Serialize};
use zur::state::DATABASE_FILE_NAME;

const STATE_FILE_NAME: &str = "dev-state.json";
pub const PROVIDER_JOURNAL_FILE_NAME: &str = "provider.jsonl";

/// What the development server keeps across restarts, beside the database.
#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SavedState {
    #[serde(skip)]
    pub data_directory: PathBuf,
    pub token_secret: String,
    pub code_secret: String,
    pub clock_offset_milliseconds: i64,
    pub has_demo_data: bool,
    /// False until the demo data is complete.
    pub is_initialized: bool,
}

impl SavedState {
    pub fn open(data_directory: &Path) -> anyhow::Result<Self> {
        let path = data_directory.join(STATE_FILE_NAME);
        if !path.exists() {
            return Self::create(data_directory);
        }
        let mut state: Self = serde_json::from_slice(&fs::read(&path)?)
            .with_context(|| format!("cannot read {}", path.display()))?;
        state.data_directory = data_directory.to_owned();
        if !state.is_initialized {
            state.delete_partial_data()?;
        }
        Ok(state)
    }

    pub fn save(&self) -> anyhow::Result<()> {
        let path = self.data_directory.join(STATE_FILE_NAME);
        let temporary_path = path.with_extension("tmp");
        fs::write(&temporary_path, serde_json::to_vec_pretty(self)?)?;
        Ok(fs::rename(temporary_path, path)?)
    }

    fn create(data_directory: &Path) -> anyhow::Result<Self> {
        ensure!(
            !data_directory.join(DATABASE_FILE_NAME).exists(),
            "{} holds a database that zur-dev did not create",
            data_directory.display()
        );
        fs::create_dir_all(data_directory)
            .with_context(|| format!("cannot create {}", data_directory.display()))?;
        let generate_secret = || Alphanumeric.sample_string(&mut rand::rng(), 48);
        let state = Self {
            data_directory: data_directory.to_owned(),
            token_secret: generate_secret(),
            code_secret: generate_secret(),
            clock_offset_milliseconds: 0,
            has_demo_data: false,
            is_initialized: false,
        };
        state.save()?;
        Ok(state)
    }

    /// Removes what an interrupted first start left behind.
    fn delete_partial_data(&self) -> anyhow::Result<()> {
        for entry in fs::read_dir(&self.data_directory)? {
            let entry = entry?;
            let name = entry.file_name().to_string_lossy().into_owned();
            if name.starts_with(DATABASE_FILE_NAME) || name == PROVIDER_JOURNAL_FILE_NAME {
                fs::remove_file(entry.path())?;
            }
        }
        Ok(())
    }
}

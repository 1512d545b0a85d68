//! Rendered documents, at `<data directory>/documents/<user id>/<receipt id>.<language>.pdf`.

use std::io::{ErrorKind, Write};
use std::path::{Path, PathBuf};

use anyhow::Context;
use tempfile::NamedTempFile;
use uuid::Uuid;

use crate::domain::Language;
use crate::state::AppState;

fn get_user_directory(state: &AppState, user_id: Uuid) -> PathBuf {
    let documents_directory = state.settings.data_directory.join("documents");
    documents_directory.join(user_id.to_string())
}

pub(super) fn get_document_path(
    state: &AppState,
    user_id: Uuid,
    receipt_id: Uuid,
    language: Language,
) -> PathBuf {
    let language_code = match language {
        Language::En => "en",
        Language::Am => "am",
    };
    get_user_directory(state, user_id).join(format!("{receipt_id}.{language_code}.pdf"))
}

/// Blocks. A reader sees the whole file or none, also after a crash.
pub(super) fn write_document(path: &Path, content: &[u8]) -> anyhow::Result<()> {
    let directory = path.parent().context("path has no parent directory")?;
    std::fs::create_dir_all(directory)?;
    let mut file = NamedTempFile::new_in(directory)?;
    file.write_all(content)?;
    file.as_file().sync_all()?;
    file.persist(path)?;
    Ok(())
}

/// Succeeds if the user has no documents.
pub async fn delete_user_documents(state: &AppState, user_id: Uuid) -> anyhow::Result<()> {
    match tokio::fs::remove_dir_all(get_user_directory(state, user_id)).await {
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(()),
        result => result.with_context(|| format!("cannot delete the documents of user {user_id}")),
    }
}

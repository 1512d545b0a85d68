//! Commands that work on an existing database, also while the server runs.

use std::fs::File;
use std::path::{Path, PathBuf};

use anyhow::{Context, ensure};
use tempfile::NamedTempFile;

use crate::accounts::profile::set_role;
use crate::audit::audit_ledger;
use crate::database::{Database, create_reader_pool};
use crate::domain::{PhoneNumber, Role};
use crate::state::DATABASE_FILE_NAME;

/// Writes a consistent copy of the database, without taking the write lock. The file appears
/// complete or not at all, and only its owner can read it.
pub async fn create_backup(data_directory: &Path, output_path: &Path) -> anyhow::Result<()> {
    let readers = create_reader_pool(&find_database(data_directory)?);
    ensure!(
        !output_path.exists(),
        "{} already exists",
        output_path.display()
    );
    let output_path = std::path::absolute(output_path)?;
    let output_directory = output_path
        .parent()
        .context("the output path has no parent")?;
    let file = NamedTempFile::new_in(output_directory)
        .with_context(|| format!("cannot write to {}", output_directory.display()))?;

    sqlx::query("VACUUM INTO ?")
        .bind(
            file.path()
                .to_str()
                .context("the output path is not UTF-8")?,
        )
        .execute(&readers)
        .await?;
    readers.close().await;
    file.as_file().sync_all()?;
    file.persist_noclobber(&output_path)?;
    File::open(output_directory)?.sync_all()?;
    println!("Wrote {}", output_path.display());
    Ok(())
}

/// Prints each violation, and fails if there is one.
pub async fn print_audit(data_directory: &Path) -> anyhow::Result<()> {
    let readers = create_reader_pool(&find_database(data_directory)?);
    let violations = audit_ledger(&readers).await?;
    readers.close().await;
    for violation in &violations {
        println!("{violation}");
    }
    ensure!(
        violations.is_empty(),
        "the audit found {} violations",
        violations.len()
    );
    println!("The audit found no violations");
    Ok(())
}

pub async fn change_role(data_directory: &Path, phone: &str, role: Role) -> anyhow::Result<()> {
    let phone = PhoneNumber::parse(phone)?;
    let database = Database::open(&find_database(data_directory)?).await?;
    let has_account = set_role(&database, phone.clone(), role).await?;
    database.close().await;
    ensure!(
        has_account,
        "{} has no account; it must sign in first",
        phone.as_str()
    );
    println!("{} now has the role {role:?}", phone.as_str());
    Ok(())
}

fn find_database(data_directory: &Path) -> anyhow::Result<PathBuf> {
    let path = data_directory.join(DATABASE_FILE_NAME);
    ensure!(path.try_exists()?, "{} does not exist", path.display());
    Ok(path)
}

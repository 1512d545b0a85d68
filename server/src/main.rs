use std::path::PathBuf;

use clap::{Args, Parser};
use tracing_subscriber::EnvFilter;
use zur::commands::maintenance::{change_role, create_backup, print_audit};
use zur::commands::serve::serve_api;
use zur::config::{Config, DATA_DIRECTORY_VARIABLE};
use zur::domain::Role;
use zur::http::openapi::build_document;

/// Also replaces the C allocator, through the `override` feature, since SQLite allocates the most.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

#[derive(Parser)]
#[command(about, version)]
enum Command {
    /// Serve the API, configured by the ZUR_* environment variables
    Serve,
    /// Write a consistent copy of the database, also while the server runs
    Backup {
        /// The file to create
        output_path: PathBuf,
        #[command(flatten)]
        storage: Storage,
    },
    /// Check the ledger's invariants, and exit with status 1 on a violation
    Audit(Storage),
    /// Give an account the reviewer role
    GrantReviewer(Account),
    /// Take the reviewer role from an account
    RevokeReviewer(Account),
    /// Print the OpenAPI document
    Openapi,
}

#[derive(Args)]
struct Storage {
    /// The directory that holds zur.db
    #[arg(long, env = DATA_DIRECTORY_VARIABLE)]
    data_directory: PathBuf,
}

#[derive(Args)]
struct Account {
    /// The account's mobile number
    phone: String,
    #[command(flatten)]
    storage: Storage,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Serve => {
            let config = Config::parse(std::env::vars().collect())?;
            initialize_logging()?;
            serve_api(config).await
        }
        Command::Backup {
            output_path,
            storage,
        } => create_backup(&storage.data_directory, &output_path).await,
        Command::Audit(storage) => print_audit(&storage.data_directory).await,
        Command::GrantReviewer(Account { phone, storage }) => {
            change_role(&storage.data_directory, &phone, Role::Reviewer).await
        }
        Command::RevokeReviewer(Account { phone, storage }) => {
            change_role(&storage.data_directory, &phone, Role::Member).await
        }
        Command::Openapi => {
            println!("{}", build_document().to_pretty_json()?);
            Ok(())
        }
    }
}

/// Logs JSON lines to standard output, filtered by `RUST_LOG`.
fn initialize_logging() -> anyhow::Result<()> {
    let filter = EnvFilter::builder()
        .with_default_directive(tracing::Level::INFO.into())
        .from_env()?;
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        .with_env_filter(filter)
        .init();
    Ok(())
}

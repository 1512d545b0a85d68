//! Fault runs. Their default sizes are quick; `docs/fault-testing.md` has the long runs.

#[cfg(target_os = "linux")]
mod full_disk;
mod hung_gateways;
mod process_kill;
mod simulation;

fn read_run_parameter(variable_name: &str, default_value: u64) -> u64 {
    std::env::var(variable_name).map_or(default_value, |text| {
        let value = text.replace(['_', ','], "").parse();
        value.unwrap_or_else(|_| panic!("{variable_name} must be a whole number, not {text:?}"))
    })
}

fn main() -> anyhow::Result<()> {
    println!("{}", zur::http::openapi::build_document().to_pretty_json()?);
    Ok(())
}

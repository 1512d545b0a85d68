use std::collections::HashMap;

type Parser<T> = fn(&str) -> anyhow::Result<T>;

/// Parses variables, and collects a problem for each one that is missing or invalid.
pub(super) struct VariableReader {
    variables: HashMap<String, String>,
    problems: Vec<String>,
}

impl VariableReader {
    /// A blank variable counts as unset.
    pub fn new(mut variables: HashMap<String, String>) -> Self {
        variables.retain(|_, value| !value.trim().is_empty());
        Self {
            variables,
            problems: Vec::new(),
        }
    }

    pub fn has_prefix(&self, prefix: &str) -> bool {
        self.variables.keys().any(|name| name.starts_with(prefix))
    }

    pub fn read_required<T>(&mut self, name: &str, parse: Parser<T>) -> Option<T> {
        if !self.variables.contains_key(name) {
            self.add_problem(name, "is not set");
        }
        self.read_optional(name, parse)
    }

    pub fn read_optional<T>(&mut self, name: &str, parse: Parser<T>) -> Option<T> {
        parse(self.variables.get(name)?.trim())
            .inspect_err(|error| self.add_problem(name, &error.to_string()))
            .ok()
    }

    pub fn add_problem(&mut self, name: &str, description: &str) {
        self.problems.push(format!("{name} {description}"));
    }

    pub fn into_problems(self) -> Vec<String> {
        self.problems
    }
}

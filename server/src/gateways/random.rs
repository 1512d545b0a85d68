use rand::rngs::StdRng;

/// The origin of every id, code, token and draw seed.
pub trait RandomSource: Send + Sync {
    /// Returns a cryptographic generator that is independent of all earlier ones.
    fn create_generator(&self) -> StdRng;
}

pub struct SystemRandomSource;

impl RandomSource for SystemRandomSource {
    fn create_generator(&self) -> StdRng {
        rand::make_rng()
    }
}

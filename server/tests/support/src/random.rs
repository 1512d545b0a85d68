use std::sync::Mutex;

use rand::SeedableRng;
use rand::rngs::StdRng;
use zur::gateways::random::RandomSource;

/// Yields the same sequence of generators for the same seed.
pub struct SeededRandomSource(Mutex<StdRng>);

impl SeededRandomSource {
    pub fn new(seed: u64) -> Self {
        Self(Mutex::new(StdRng::seed_from_u64(seed)))
    }
}

impl RandomSource for SeededRandomSource {
    fn create_generator(&self) -> StdRng {
        StdRng::from_rng(&mut *self.0.lock().unwrap())
    }
}

from dev.demo.follows import seed_follows
from dev.demo.horses import seed_horses
from dev.demo.riders import seed_riders
from dev.demo.sessions import seed_sessions
from dev.demo.stables import seed_stables

# Run in order, in one transaction, with a flush after each.
DEMO_STEPS = [
    seed_stables,
    seed_riders,
    seed_horses,
    seed_follows,
    seed_sessions,
]

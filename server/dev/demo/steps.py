from dev.demo.class_programs import seed_program_rides
from dev.demo.follows import seed_follows
from dev.demo.horses import seed_horses
from dev.demo.merits import seed_merits
from dev.demo.notifications import seed_notifications
from dev.demo.plans import seed_plans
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
    seed_program_rides,
    seed_merits,
    seed_plans,
    seed_notifications,
]

from dev.demo.awards import seed_awards
from dev.demo.challenges import seed_challenges
from dev.demo.class_programs import seed_program_rides
from dev.demo.engagement import seed_engagement
from dev.demo.events import seed_events
from dev.demo.follows import seed_follows
from dev.demo.gait_calibration import seed_gait_calibration
from dev.demo.horses import seed_horses
from dev.demo.merits import seed_merits
from dev.demo.notifications import seed_notifications
from dev.demo.plans import seed_plans
from dev.demo.posts import seed_posts
from dev.demo.riders import seed_riders
from dev.demo.sessions import seed_sessions
from dev.demo.stables import seed_stables
from dev.demo.treat_caches import seed_treat_caches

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
    seed_events,
    seed_challenges,
    seed_treat_caches,
    seed_awards,
    seed_posts,
    seed_engagement,
    seed_gait_calibration,
]

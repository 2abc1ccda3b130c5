"""Every worker runs every job, so a job must be idempotent and safe to run concurrently."""

from hovtakt.auth.jobs import delete_expired_auth_records
from hovtakt.erasure.jobs import erase_deleted_accounts, erase_deleted_horses
from hovtakt.live_shares.jobs import check_silent_shares
from hovtakt.media.jobs import delete_unused_photos
from hovtakt.notifications.jobs import delete_expired_notifications
from hovtakt.reminders.jobs import send_due_reminders
from hovtakt.scheduler import ScheduledJob

JOBS = [
    ScheduledJob(delete_expired_notifications, crontab="20 2 * * *"),
    ScheduledJob(send_due_reminders, crontab="* * * * *"),
    ScheduledJob(check_silent_shares, crontab="* * * * *"),
    ScheduledJob(delete_expired_auth_records, crontab="40 * * * *"),
    ScheduledJob(erase_deleted_accounts, crontab="* * * * *"),
    ScheduledJob(erase_deleted_horses, crontab="* * * * *"),
    ScheduledJob(delete_unused_photos, crontab="10 * * * *"),
]

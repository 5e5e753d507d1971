from django.dispatch import Signal

# Sent once per lockout of an existing user, inside its transaction, with user, failure_count and locked_until.
login_locked = Signal()

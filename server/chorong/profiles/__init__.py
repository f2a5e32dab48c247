"""The /me, /children and /reminders routes, which combine the data of several apps."""

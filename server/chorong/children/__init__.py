"""Children, their due dates and their reminders."""

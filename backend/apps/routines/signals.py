"""Signals through which the schedules app follows routines without an import cycle.

Receivers run inside the sender's transaction, with the learner row locked and its revision incremented.
"""

from django.dispatch import Signal

# Arguments: routine, previous_image_ids (the images that it referenced before the edit).
routine_edited = Signal()

# Arguments: routine.
routine_archived = Signal()

export { ConcernsButton, ConcernsNotice } from './Concerns';
export { DismissedNotice, Exceptions } from './Exceptions';
export { StatusTimeline } from './StatusTimeline';
export { Closing, StatusBadge, StepButton } from './steps';
export { FollowUps, NoteForm, Notes } from './Writings';

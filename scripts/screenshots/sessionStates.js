const { fillField, pickValue, pressControl, swipeLeft } = require('./steps');

const openSessions = pressControl('Sessions');
const openLogSession = pressControl('Log');
const GUITAR_SESSION = /^Guitar, 30 minutes/;
const ENTER_OVERLAP = [
  openLogSession,
  pressControl('Exercise', 'radio'),
  pickValue('Start', 'time', '10:50'),
  pressControl('45 minutes', 'radio'),
];

const SESSIONS_STATES = {
  'sessions-no-priorities': { query: '', steps: [openSessions] },
  'sessions-empty-day': {
    query: 'sample=budgetsMet',
    steps: [openSessions, pressControl('Previous day')],
  },
  'sessions-running': { steps: [openSessions] },
  'sessions-full-day': { steps: [openSessions, pressControl('Previous day')] },
  'sessions-across-midnight': { steps: [openSessions, pressControl(/^Sunday/)] },
  'sessions-one-priority': { steps: [openSessions, pressControl('Reading', 'radio')] },
  'sessions-earlier-week': {
    steps: [openSessions, pressControl(/^Saturday/), pressControl('Previous day')],
  },
  'sessions-long-names': { query: 'sample=longNames', steps: [openSessions] },
  'sessions-day-picker': { steps: [openSessions, pressControl('Choose a day')] },
  'sessions-swiped': { steps: [openSessions, swipeLeft(GUITAR_SESSION)] },
  'sessions-undo': { steps: [openSessions, swipeLeft(GUITAR_SESSION), pressControl('Delete')] },
};

const SESSION_FORM_STATES = {
  'form-new': { steps: [openLogSession] },
  'form-from-gap': { steps: [openSessions, pressControl(/^1 hour 15 minutes untracked/)] },
  'form-existing': { steps: [openSessions, pressControl(GUITAR_SESSION)] },
  'form-running': { steps: [pressControl(/^Reading is running/)] },
  'form-overlap': { steps: ENTER_OVERLAP },
  'form-overlap-fixed': { steps: [...ENTER_OVERLAP, pressControl('End Deep work at 10:50')] },
  'form-in-future': { steps: [openLogSession, pickValue('End', 'time', '18:00')] },
  'form-end-before-start': { steps: [openLogSession, pickValue('End', 'date', '2027-01-07')] },
  'form-too-long': {
    steps: [
      openLogSession,
      pickValue('End', 'date', '2027-01-07'),
      pickValue('Start', 'date', '2027-01-05'),
    ],
  },
  'form-note-long': { steps: [openLogSession, fillField('Note', 'Scales. '.repeat(26))] },
  'form-no-priorities': { query: '', steps: [openLogSession] },
  'form-still-working': { query: 'sample=forgottenTimer' },
};

module.exports = { SESSION_FORM_STATES, SESSIONS_STATES };

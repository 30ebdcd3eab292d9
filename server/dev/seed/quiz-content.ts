import type { FIELDS } from '../../src/db/schema/stars.js';
import type { People } from './people.js';

export interface DemoQuiz {
  field: (typeof FIELDS)[number];
  artwork: string;
  question: string;
  options: string[];
  /** Completes "Decided by …", and names the source of a result. */
  source: string;
  star?: { name: keyof People['stars']; choice?: number; comment?: string };
  correctIndex?: number;
  resultSummary?: string;
}

const cricket = {
  field: 'sports',
  artwork: 'scene-cricket-stadium',
  source: 'Coastal League official scorecard',
} as const;
const football = {
  field: 'sports',
  artwork: 'scene-football-pitch',
  source: 'Harbor League match report',
} as const;
const concert = { field: 'music', artwork: 'scene-concert', source: 'Published set list' } as const;
const charts = {
  field: 'music',
  artwork: 'scene-recording-studio',
  source: 'Friday singles chart',
} as const;
const awards = {
  field: 'acting',
  artwork: 'scene-awards-trophy',
  source: 'Lantern Awards winners list',
} as const;
const film = { field: 'acting', artwork: 'scene-film-set', source: 'Studio announcement' } as const;
const kitchen = {
  field: 'cooking',
  artwork: 'scene-plated-dish',
  source: 'Sunday Table broadcast',
} as const;

const YES_OR_NO = ['Yes', 'No'];

/** `closesInHours` is negative for a quiz that awaits its result. */
export const UNDECIDED_QUIZZES: (DemoQuiz & { closesInHours: number })[] = [
  {
    ...cricket,
    closesInHours: 2.25,
    question: 'How many sixes in the Coastal Cup final?',
    options: ['5 or fewer', '6 to 10', '11 to 15', '16 or more'],
    star: { name: 'dev', choice: 1, comment: 'Slow pitch. I will take the singles.' },
  },
  {
    ...kitchen,
    closesInHours: 30,
    question: 'Which dish wins the Sunday Table cook-off?',
    options: ['Paolo’s ravioli', 'Maya’s cardamom tart', 'The guest chef’s curry'],
  },
  {
    ...concert,
    closesInHours: 96,
    question: 'Which song opens Lena’s tour?',
    options: ['Long Drive Home', 'Paper Moon', 'Headlights', 'A brand new song'],
    star: { name: 'lena' },
  },
  {
    ...awards,
    closesInHours: -4,
    question: 'Who takes Best Lead?',
    options: ['Amara Voss', 'Julián Reyes', 'Priya Lal', 'Owen Achterberg'],
    star: { name: 'lena', choice: 0, comment: 'I cried twice. It has to be Amara.' },
  },
];

export const DRAFT_QUIZ: DemoQuiz = {
  ...football,
  question: 'How many goals in the cup semifinal?',
  options: ['None', '1 or 2', '3 or 4', '5 or more'],
};

/** Oldest first. */
export const EARLIER_QUIZZES: DemoQuiz[] = [
  { ...charts, question: 'Does “Headlights” enter the top ten?', options: YES_OR_NO },
  {
    ...cricket,
    question: 'Who wins the toss on Saturday?',
    options: ['Coastal XI', 'Highland XI'],
  },
  { ...film, question: 'Does “The Last Lighthouse” get a sequel?', options: YES_OR_NO },
  { ...football, question: 'Does Nina start the season opener?', options: YES_OR_NO },
  { ...kitchen, question: 'Sweet or savory in the first round?', options: ['Sweet', 'Savory'] },
  { ...concert, question: 'How many encores does Theo play?', options: ['Two', 'One', 'None'] },
  { ...cricket, question: 'Does Dev score a fifty this week?', options: YES_OR_NO },
  { ...awards, question: 'Is Julián nominated this year?', options: YES_OR_NO },
];

/** Oldest first. */
export const PRESENT_WEEK_QUIZZES: DemoQuiz[] = [
  {
    ...charts,
    question: 'Does Kiko’s remix reach number one?',
    options: YES_OR_NO,
    correctIndex: 1,
  },
  { ...football, question: 'Is there a penalty in the league opener?', options: YES_OR_NO },
  { ...film, question: 'Where is Amara’s next film set?', options: ['Lisbon', 'Oslo', 'Lagos'] },
  {
    ...kitchen,
    question: 'What is this week’s secret ingredient?',
    options: ['Fennel', 'Miso', 'Figs'],
  },
  {
    ...concert,
    question: 'Who joins Theo on stage?',
    options: ['Kiko Tanaka', 'Lena Marlowe', 'Nobody'],
    correctIndex: 1,
  },
  {
    ...cricket,
    question: 'How many wickets fall in the powerplay?',
    options: ['None', 'One', 'Two', 'Three or more'],
    correctIndex: 2,
    resultSummary: '2 wickets',
    star: { name: 'dev', choice: 1, comment: 'Our openers know this pitch.' },
  },
  {
    ...awards,
    question: 'Which film leads the nominations?',
    options: ['The Last Lighthouse', 'Saltwater'],
  },
  {
    ...football,
    question: 'First to score in the derby?',
    options: ['Carla Mendes', 'Jade Okafor', 'Nina Duarte', 'No goals'],
    correctIndex: 2,
    resultSummary: 'Nina Duarte, 23rd minute',
    star: { name: 'nina', choice: 0, comment: 'Carla has been unstoppable in training.' },
  },
];

import {APPS} from './Apps';

const chat = (app, name, senders, lines, fields) => ({
  app,
  name,
  senders,
  lines: lines.split('|').map(line => line.trim()),
  ...fields,
});

/** The busiest first. One with a single sender is no group. */
export const CHATS = [
  chat(
    APPS.chat,
    'Year 4 parents',
    ['Class rep', 'School office', 'Treasurer', 'Lift share'],
    `Pickup is at 3 today | Please use Gate B | Has anyone found a green coat? |
    Is it PE kit tomorrow? | The cake stall needs two more helpers | Trip money is due on Friday |
    Thanks, see you there | Spellings are on the back page | We can do the lift on Wednesday |
    Costumes can be as simple as you like | The coach is running ten minutes late`,
  ),
  chat(
    APPS.chat,
    'Five-a-side',
    ['Captain', 'Keeper', 'Left wing', 'Coach'],
    `Who is in for Thursday? | Count me in | We are one short | Pitch 3 this week |
    That was never a penalty | Bring a dark shirt | Subs are four pounds each |
    My knee says no | Kick-off has moved to eight | Who took the bibs home?`,
  ),
  chat(
    APPS.chat,
    'Family',
    ['Mum', 'Dad', 'Gran'],
    `Lunch is at one on Sunday | Did the parcel come? | The boiler is fixed at last |
    Look who learned to swim | Who has the big roasting tin? | Train gets in at 6:40 |
    Ring when you have a minute | The tomatoes have come up | Safe home, night all`,
  ),
  chat(
    APPS.work,
    'Spring launch',
    ['Design', 'Support', 'Product lead'],
    `The new draft is up for comments | Can we move stand-up to ten? | Two tickets left |
    The printer sent the proofs | Shipping it after lunch | Who owns the pricing page? |
    Notes are in the usual place | The demo went well`,
    {profile: '10'},
  ),
  chat(
    APPS.chat,
    'Book club',
    ['Host', 'Librarian', 'New member'],
    `Still on for Thursday? | I am only on chapter four | No spoilers, please |
    The door code is 4471 | I will bring the cheese | Something shorter next month? |
    The ending made me miss my stop | The library has three copies`,
  ),
  chat(
    APPS.social,
    'Elm Street',
    ['Number 12', 'Corner house', 'Flat 3'],
    `Bins go out tonight | Whose ginger cat is this? | A parcel came here by mistake |
    The road is closed on Monday | Can anyone lend a ladder? | Free rhubarb on our wall |
    Is your water off too? | Thanks, all sorted`,
  ),
  chat(
    APPS.chat,
    'Plumber',
    ['Plumber'],
    `I can come on Tuesday morning | The part has arrived | Running a little late |
    Is the side door open? | Invoice to follow | Leave it off for an hour`,
  ),
];

import {APPS} from './Apps';

const notice = (app, channelName, title, texts, fields) => ({
  app,
  channelName,
  title,
  texts: texts.split('|').map(text => text.trim()),
  ...fields,
});

/** The notifications that are no chats. */
export const NOTICES = [
  notice(
    APPS.game,
    'Rewards',
    'Your lives are full',
    'Come back and beat level 84 | A daily gift is waiting | Your team needs 300 more pebbles',
  ),
  notice(
    APPS.shop,
    'Offers',
    'Picked for you',
    'The winter sale starts now | An offer on walking boots | Still thinking about that kettle?',
  ),
  notice(
    APPS.mail,
    'Inbox',
    'Garden centre',
    'A discount on spring bulbs | Members’ sale this weekend | Your order is ready',
    {isGrouped: true},
  ),
  notice(
    APPS.social,
    'Activity',
    'Allotment society',
    '12 new photos of the open day | Three people liked your post | New poll: where to eat after',
  ),
  notice(
    APPS.news,
    'Headlines',
    'Top story',
    'Bridge reopens after repairs | Library to open on Sundays | Council backs the new cycle lane',
  ),
  notice(
    APPS.mail,
    'Inbox',
    'Water company',
    'Your invoice is ready | Please send a meter reading',
    {isGrouped: true},
  ),
  notice(
    APPS.food,
    'Offers',
    'Hungry yet?',
    'Lunch offer: two bowls for one | Your discount ends at two',
  ),
  notice(
    APPS.shop,
    'Orders',
    'Your order',
    'It has left our warehouse | It is in the locker by the station',
  ),
  notice(
    APPS.mail,
    'Inbox',
    'Design review',
    'Two comments on the spring plan | Moved to Thursday at ten',
    {profile: '10'},
  ),
  notice(
    APPS.weather,
    'Forecast',
    'Later today',
    'Rain from four | Dry, with a cold wind',
  ),
  notice(
    APPS.bank,
    'Payments',
    'Card payment',
    'You paid 12.40 at the bakery | You paid 3.10 for the bus',
  ),
];

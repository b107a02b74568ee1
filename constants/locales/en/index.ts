import account from './account.json';
import calendar from './calendar.json';
import contact from './contact.json';
import content from './content.json';
import daily from './daily.json';
import downloads from './downloads.json';
import editor from './editor.json';
import forums from './forums.json';
import hymns from './hymns.json';
import imports from './imports.json';
import lectionary from './lectionary.json';
import legal from './legal.json';
import moderation from './moderation.json';
import news from './news.json';
import playback from './playback.json';
import practice from './practice.json';
import radio from './radio.json';
import reminders from './reminders.json';
import reports from './reports.json';
import saved from './saved.json';
import sermons from './sermons.json';
import watch from './watch.json';
import shell from './shell.json';

export default {
  ...shell,
  account,
  calendar,
  contact,
  content,
  daily,
  downloads,
  editor,
  forums,
  hymns,
  imports,
  lectionary,
  legal,
  moderation,
  news,
  playback,
  practice,
  radio,
  reminders,
  reports,
  saved,
  sermons,
  watch,
};

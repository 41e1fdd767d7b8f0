import account from './account.json';
import auth from './auth.json';
import common from './common.json';
import exchange from './exchange.json';
import history from './history.json';
import home from './home.json';
import lottery from './lottery.json';
import menu from './menu.json';
import notices from './notices.json';
import pay from './pay.json';
import push from './push.json';
import quests from './quests.json';
import shops from './shops.json';
import surveys from './surveys.json';

export default {
  common,
  home,
  history,
  auth,
  pay,
  quests,
  lottery,
  shops,
  notices,
  push,
  surveys,
  exchange,
  menu,
  account,
};

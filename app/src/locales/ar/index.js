import account from './account.json';
import addresses from './addresses.json';
import admin from './admin.json';
import board from './board.json';
import browse from './browse.json';
import cart from './cart.json';
import catalog from './catalog.json';
import catalogImport from './catalogImport.json';
import chat from './chat.json';
import checkout from './checkout.json';
import cities from './cities.json';
import common from './common.json';
import dealEditor from './dealEditor.json';
import deals from './deals.json';
import errors from './errors.json';
import notifications from './notifications.json';
import orders from './orders.json';
import parcel from './parcel.json';
import partners from './partners.json';
import payments from './payments.json';
import privacy from './privacy.json';
import problems from './problems.json';
import reviews from './reviews.json';
import rider from './rider.json';
import sales from './sales.json';
import search from './search.json';
import settings from './settings.json';
import settlement from './settlement.json';
import signIn from './signIn.json';
import storePage from './storePage.json';
import storeProfile from './storeProfile.json';
import tracking from './tracking.json';
import wallet from './wallet.json';

export default {
  account,
  addresses,
  admin,
  board,
  browse,
  cart,
  catalog,
  catalogImport,
  chat,
  checkout,
  cities,
  common,
  dealEditor,
  deals,
  errors,
  notifications,
  orders,
  parcel,
  partners,
  payments,
  privacy,
  problems,
  reviews,
  rider,
  sales,
  search,
  settings,
  settlement,
  signIn,
  storePage,
  storeProfile,
  tracking,
  wallet,
};

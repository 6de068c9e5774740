import account from './account.json';
import archive from './archive.json';
import common from './common.json';
import compose from './compose.json';
import countries from './countries.json';
import editor from './editor.json';
import errors from './errors.json';
import importing from './importing.json';
import inbox from './inbox.json';
import journal from './journal.json';
import lists from './lists.json';
import map from './map.json';
import people from './people.json';
import photos from './photos.json';
import places from './places.json';
import profile from './profile.json';
import sync from './sync.json';
import welcome from './welcome.json';

export default {
  account,
  archive,
  common,
  compose,
  countries,
  editor,
  errors,
  importing,
  inbox,
  journal,
  lists,
  map,
  people,
  photos,
  places,
  profile,
  sync,
  welcome,
};

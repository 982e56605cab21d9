import HomeScreen from '../features/home/HomeScreen.jsx';
import ScanScreen from '../features/scan/ScanScreen.jsx';
import ParticipantFormScreen from '../features/participants/ParticipantFormScreen.jsx';
import ParticipantDetailScreen from '../features/participants/ParticipantDetailScreen.jsx';
import BaselineFormScreen from '../features/forms/BaselineFormScreen.jsx';
import UltrasoundFormScreen from '../features/forms/UltrasoundFormScreen.jsx';
import SyncScreen from '../features/sync/SyncScreen.jsx';
import ConflictScreen from '../features/sync/ConflictScreen.jsx';
import RejectedCopiesScreen from '../features/sync/RejectedCopiesScreen.jsx';
import RejectedCopyScreen from '../features/sync/RejectedCopyScreen.jsx';
import ImageAddScreen from '../features/images/ImageAddScreen.jsx';
import ImagesScreen from '../features/images/ImagesScreen.jsx';
import ImageEditScreen from '../features/images/ImageEditScreen.jsx';
import DonateScreen from '../features/donate/DonateScreen.jsx';
import ChangePinScreen from '../features/settings/ChangePinScreen.jsx';
import SettingsScreen from '../features/settings/SettingsScreen.jsx';

/** `title` is the key of a text. `options` go to the stack. */
export const ROUTES = {
  Home: { screen: HomeScreen, title: 'home.title' },
  Scan: {
    screen: ScanScreen,
    title: 'scan.title',
    options: { headerShown: false },
  },
  ParticipantForm: {
    screen: ParticipantFormScreen,
    title: 'participants.titleForm',
  },
  ParticipantDetail: {
    screen: ParticipantDetailScreen,
    title: 'participants.titleDetail',
  },
  BaselineForm: { screen: BaselineFormScreen, title: 'forms.titleBaseline' },
  UltrasoundForm: {
    screen: UltrasoundFormScreen,
    title: 'forms.titleUltrasound',
  },
  Sync: { screen: SyncScreen, title: 'sync.title' },
  Conflict: { screen: ConflictScreen, title: 'sync.titleConflict' },
  RejectedCopies: { screen: RejectedCopiesScreen, title: 'sync.titleRejected' },
  RejectedCopy: { screen: RejectedCopyScreen, title: 'sync.titleRejected' },
  ImageAdd: {
    screen: ImageAddScreen,
    title: 'images.titleAdd',
    options: { gestureEnabled: false },
  },
  Images: { screen: ImagesScreen, title: 'images.title' },
  ImageEdit: { screen: ImageEditScreen, title: 'images.titleEdit' },
  Donate: { screen: DonateScreen, title: 'donate.title' },
  ChangePin: { screen: ChangePinScreen, title: 'settings.changePin' },
  Settings: { screen: SettingsScreen, title: 'settings.title' },
};

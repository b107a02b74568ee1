import 'react-native-gesture-handler/jestSetup';
import './transport';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: jest.requireActual('../fakes/appState').appState,
}));
jest.mock('react-native/Libraries/Utilities/BackHandler', () => ({
  default: jest.requireActual('../fakes/backHandler').backHandler,
}));
jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('../fakes/asyncStorage').asyncStorageModule,
);
jest.mock(
  '@react-native-community/netinfo',
  () => jest.requireActual('../fakes/netInfo').netInfoModule,
);
jest.mock(
  'expo-localization',
  () => jest.requireActual('../fakes/localization').localizationModule,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock(
  '@react-native-community/datetimepicker',
  () => jest.requireActual('../fakes/dateTimePicker').dateTimePickerModule,
);
jest.mock('expo-audio', () => ({
  ...jest.requireActual('../fakes/audioPlayer').audioPlayerModule,
  ...jest.requireActual('../fakes/audioRecorder').audioRecorderModule,
}));
jest.mock(
  'expo-document-picker',
  () => jest.requireActual('../fakes/documentPicker').documentPickerModule,
);
jest.mock('expo-file-system', () => jest.requireActual('../fakes/fileSystem').fileSystemModule);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('../fakes/imageManipulator').imageManipulatorModule,
);
jest.mock('expo-image-picker', () => jest.requireActual('../fakes/imagePicker').imagePickerModule);
jest.mock('expo-keep-awake', () => jest.requireActual('../fakes/keepAwake').keepAwakeModule);
jest.mock(
  'expo-notifications',
  () => jest.requireActual('../fakes/notifications').notificationsModule,
);
jest.mock(
  'expo-screen-orientation',
  () => jest.requireActual('../fakes/screenOrientation').screenOrientationModule,
);
jest.mock('expo-video', () => jest.requireActual('../fakes/video').videoModule);
jest.mock('expo-web-browser', () => jest.requireActual('../fakes/webBrowser').webBrowserModule);
jest.mock('react-native-pdf', () => jest.requireActual('../fakes/pdf').pdfModule);

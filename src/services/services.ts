import type { Camera } from './camera';
import type { Clock } from './clock';
import type { ContactSource } from './contactSource';
import type { CrashReporter } from './crashReporter';
import type { DatePicker } from './datePicker';
import type { DocumentStore } from './documentStore';
import type { KeyValueStore } from './keyValueStore';
import type { LocaleSource } from './localeSource';
import type { PhotoPicker } from './photoPicker';
import type { PhotoStore } from './photoStore';
import type { Scheduler } from './scheduler';
import type { ShareService } from './shareService';
import type { AppLifecycle, IdGenerator, SystemSettings, SystemUi } from './system';

/** Everything that needs a device. An entry point passes the implementations to `App`. */
export interface Services {
  appLifecycle: AppLifecycle;
  appVersion: string;
  camera: Camera;
  clock: Clock;
  contactSource: ContactSource;
  crashReporter: CrashReporter;
  datePicker: DatePicker;
  documentStore: DocumentStore;
  idGenerator: IdGenerator;
  keyValueStore: KeyValueStore;
  localeSource: LocaleSource;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  scheduler: Scheduler;
  shareService: ShareService;
  systemSettings: SystemSettings;
  systemUi: SystemUi;
}

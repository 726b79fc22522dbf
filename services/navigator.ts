import type {Unsubscribe} from './subscription';

type NoProps = Record<string, never>;

export interface VehicleDetails {
  name: string;
  /** The steering wheel's side. */
  driveSide: 'left' | 'right';
}

export type LegalDocumentId = 'safety' | 'terms' | 'privacy' | 'licenses';

/** Every screen and its props. Props are plain data. */
export interface ScreenProps {
  StorageError: NoProps;
  SafetyNotice: NoProps;
  /** `onboarding` continues to vehicle setup; the others are modals that close. */
  Permissions: {purpose: 'onboarding' | 'cameraRequired' | 'review'};
  /** `onboarding` is a root that offers "Set up later"; the others are modals. */
  VehicleForm: {mode: 'onboarding' | 'add'} | {mode: 'edit'; vehicleId: string};
  /** A modal. Creates a vehicle from `details`, or recalibrates `vehicleId`. */
  Calibration: {details: VehicleDetails} | {vehicleId: string};
  Home: NoProps;
  Drive: NoProps;
  /** `hasPhoneMoved` offers recalibration, right after such a drive. */
  Summary: {driveId: string; hasPhoneMoved?: boolean};
  History: NoProps;
  Settings: NoProps;
  SoundPacks: NoProps;
  Language: NoProps;
  Units: NoProps;
  Vehicles: NoProps;
  About: NoProps;
  LegalDocument: {documentId: LegalDocumentId};
  /** A modal. `addVehicle` continues to vehicle setup after a purchase. */
  Premium: {nextAction?: 'addVehicle'};
}

export type ScreenName = keyof ScreenProps;

export type Route = {
  [Name in ScreenName]: NoProps extends ScreenProps[Name]
    ? {name: Name; props?: ScreenProps[Name]}
    : {name: Name; props: ScreenProps[Name]};
}[ScreenName];

/** What the system draws around a screen: the top bar, status bar and window. */
export interface ScreenAppearance {
  topBar: {title: string; subtitle?: string; backLabel: string} | null;
  isDark: boolean;
  backgroundColor: string;
  textColor: string;
  mutedTextColor: string;
}

/** Each screen gets its own Navigator. */
export interface Navigator {
  /** Replaces every screen and modal with a stack of routes, the last on top. */
  setRoot(...routes: Route[]): void;
  push(route: Route): void;
  /** Opens a full-screen modal with its own stack. */
  showModal(route: Route): void;
  /** Pops this screen, or dismisses its modal when it is the modal's first screen. */
  close(): void;
  dismissAllModals(): void;
  setAppearance(appearance: ScreenAppearance): void;
  /** While this screen is on top, Android's Back calls `onBack` instead of closing it. */
  interceptBack(onBack: () => void): Unsubscribe;
}

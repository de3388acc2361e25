import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type OrientationRoutes = {
  Assistant: undefined;
  Calibration: undefined;
  CompassCalibration: undefined;
  LevelCalibration: undefined;
  SunCalibration: undefined;
};

export type OrientationNavigation =
  NativeStackNavigationProp<OrientationRoutes>;

export type OrientationProps<Route extends keyof OrientationRoutes> =
  NativeStackScreenProps<OrientationRoutes, Route>;

import {startApp} from './navigation/startApp';
import {createPhoneServices} from './platform/phoneServices';

startApp(createPhoneServices());

import {checkAutolinking} from './autolinking';
import {checkCodegen} from './codegen';
import {checkKotlinSyntax, checkSwiftSyntax} from './syntax';
import {checkXcodeProject} from './xcodeProject';

/** Each check returns one message for each error that it finds. */
const CHECKS: Record<string, () => string[]> = {
  'Android autolinking': () => checkAutolinking('android'),
  'iOS autolinking': () => checkAutolinking('ios'),
  'Android codegen': () => checkCodegen('android'),
  'iOS codegen': () => checkCodegen('ios'),
  'Xcode project': checkXcodeProject,
  'Swift syntax': checkSwiftSyntax,
  'Kotlin syntax': checkKotlinSyntax,
};

function runCheck(check: () => string[]): string[] {
  try {
    return check();
  } catch (error) {
    return [String(error)];
  }
}

for (const [name, check] of Object.entries(CHECKS)) {
  const errors = runCheck(check);
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const error of errors) {
    console.error(`  ${error}`);
    process.exitCode = 1;
  }
}

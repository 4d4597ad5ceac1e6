import { setUpNativeProject } from './nativeProject';

const AUTH_TOKEN = 'test-auth-token';

describe.each([
  { platform: 'android', buildFile: 'app/build.gradle', uploadScript: 'sentry.gradle' },
  { platform: 'ios', buildFile: 'Backby.xcodeproj/project.pbxproj', uploadScript: 'sentry-xcode' },
] as const)('$platform with SENTRY_AUTH_TOKEN', ({ platform, buildFile, uploadScript }) => {
  const project = setUpNativeProject(platform, { SENTRY_AUTH_TOKEN: AUTH_TOKEN });

  test('the build includes the source map upload', () => {
    expect(project.readText(buildFile)).toContain(uploadScript);
  });

  test('the token is not written to sentry.properties', () => {
    expect(project.readText('sentry.properties')).not.toContain(AUTH_TOKEN);
  });
});

import { render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { STUB_PROFILE, STUB_RECENT_SEARCH, STUB_VIN } from '../dev/stubApi/fixtures';
import * as detailScroll from '../src/components/report/DetailScroll';
import { SectionContent } from '../src/components/report/SectionContent';
import { SectionPlaceholder } from '../src/components/report/SectionPlaceholder';
import * as dock from '../src/navigation/Dock';
import * as highlights from '../src/utils/highlights';
import { pressButton, renderHome, renderReport, services, stubApi } from './support/renderApp';

function throwRenderError(): never {
  throw new Error('Render failed');
}

let failingSpy: jest.SpyInstance | undefined;
let consoleSpy: jest.SpyInstance;

beforeEach(() => {
  // React logs each error that a boundary catches.
  consoleSpy = jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => {
  failingSpy?.mockRestore();
  consoleSpy.mockRestore();
});

test('an error in the header pills leaves the cards on screen', async () => {
  failingSpy = jest.spyOn(highlights, 'listHighlights').mockImplementation(throwRenderError);

  await renderReport();

  expect(await screen.findByTestId('module-localValue')).toBeOnTheScreen();
});

test('an error in a row leaves a plain row with the VIN', async () => {
  failingSpy = jest.spyOn(highlights, 'listHighlights').mockImplementation(throwRenderError);
  stubApi.setRoutes({ 'get /searches': () => ({ searches: [STUB_RECENT_SEARCH] }) });

  await renderHome();

  expect(await screen.findByRole('button', { name: new RegExp(STUB_VIN) })).toBeOnTheScreen();
});

test("an error in a section's render function shows that section's error state", () => {
  render(
    <SectionContent<never>
      state={{ status: 'available', data: {}, credits: [], outdatedParameters: null }}
      renderPlaceholder={state => <SectionPlaceholder state={state} />}
    >
      {throwRenderError}
    </SectionContent>,
  );

  expect(screen.getByText("We couldn't load this.")).toBeOnTheScreen();
});

test('an error in a detail screen leaves a way back to the Report', async () => {
  failingSpy = jest.spyOn(detailScroll, 'DetailScroll').mockImplementation(throwRenderError);
  await renderReport();

  await pressButton('Open Decode');
  await screen.findByText('Something went wrong');
  await pressButton('Back');

  expect(await screen.findByText('Your report')).toBeOnTheScreen();
});

test('Retry recovers from an error outside every screen', async () => {
  failingSpy = jest.spyOn(dock, 'Dock').mockImplementation(throwRenderError);
  await services.secureStorage.writeSession({ userId: STUB_PROFILE.id, sessionToken: 'token' });
  render(<App services={services} />);
  await screen.findByText('Something went wrong');
  failingSpy.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByLabelText('VIN')).toBeOnTheScreen();
});

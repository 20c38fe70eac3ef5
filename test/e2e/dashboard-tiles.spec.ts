import {expect, test} from '@test/support/browser-test';

const MIN_LABEL_GAP = 8;

test('adjacent tile labels have a gap between them @counter', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createUser());
  const [leftLabel, rightLabel] = await Promise.all(
    ['Micro ATM', 'Bank balance'].map(label =>
      app.getText(label).evaluate(element => {
        const range = document.createRange();
        range.selectNodeContents(element);
        return range.getBoundingClientRect().toJSON();
      }),
    ),
  );
  expect(rightLabel.left - leftLabel.right).toBeGreaterThan(MIN_LABEL_GAP);
});

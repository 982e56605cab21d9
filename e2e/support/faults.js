/** While `broken`, the phone's database fails every statement that matches. */
const breakStatements = statements => (phone, broken) =>
  phone.page.evaluate(
    ([pattern, isBroken]) => {
      window.soundPost ??= Worker.prototype.postMessage;
      Worker.prototype.postMessage = function (message, ...rest) {
        const [sql] = message.argumentList ?? [];
        if (isBroken && pattern.test(sql?.value)) {
          sql.value = 'select * from a_broken_disk';
        }
        return window.soundPost.call(this, message, ...rest);
      };
    },
    [statements, broken],
  );

export const breakWrites = breakStatements(/^\s*(insert|update|replace)/i);
export const breakReads = breakStatements(/^\s*(select|with)/i);

/** The phone's database answers nothing until the function that this answers is called. */
export async function stallDatabase(phone) {
  const resume = await phone.page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const waiting = [];
    Worker.prototype.postMessage = function (...message) {
      waiting.push(() => postMessage.apply(this, message));
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      waiting.forEach(post => post());
    };
  });
  return () => resume.evaluate(call => call());
}

/** The files of the phone's images vanish, as when a cleaner app runs. */
export const loseImageFiles = phone =>
  phone.page.evaluate(async () => {
    const files = await caches.open('images');
    for (const file of await files.keys()) await files.delete(file);
  });

/** Sets the phone's clock ahead, until the next restart. */
export const passDays = (phone, days) =>
  phone.page.evaluate(count => {
    const { now } = Date;
    Date.now = () => now() + count * 24 * 60 * 60 * 1000;
  }, days);

/** The server takes the next upload, and its answer never arrives. */
export const loseUploadAnswers = phone =>
  phone.page.route('**/sync/upload', async route => {
    await route.fetch();
    await route.abort();
  });

/** No download gets an answer until the function that this answers is called. */
export async function stallDownloads(phone) {
  let resume;
  const stalled = new Promise(resolve => (resume = resolve));
  await phone.context.route('**/sync/download*', route =>
    stalled.then(() => route.continue()),
  );
  return resume;
}

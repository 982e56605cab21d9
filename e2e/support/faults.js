/** While `broken`, the phone's database fails every write. */
export const breakWrites = (phone, broken) =>
  phone.page.evaluate(isBroken => {
    window.soundPost ??= Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message, ...rest) {
      const [sql] = message.argumentList ?? [];
      if (isBroken && /^\s*(insert|update|replace)/i.test(sql?.value)) {
        sql.value = 'select * from a_broken_disk';
      }
      return window.soundPost.call(this, message, ...rest);
    };
  }, broken);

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

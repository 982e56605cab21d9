export default {
  th: {
    title: 'บริจาค',
    foundation: 'มูลนิธิมะเร็งท่อน้ำดี',
    about:
      'มูลนิธิสนับสนุนการป้องกัน การตรวจคัดกรอง และการดูแลผู้ป่วยมะเร็งท่อน้ำดีในประเทศไทย',
    inBrowser: 'หน้าเว็บของมูลนิธิจะเปิดในเบราว์เซอร์ แอปนี้ไม่รับชำระเงิน',
    open: 'ร่วมบริจาค',
    offline: 'เชื่อมต่ออินเทอร์เน็ตเพื่อบริจาค',
  },
  en: {
    title: 'Donate',
    foundation: 'Cholangiocarcinoma Foundation',
    about:
      'The foundation supports the prevention of bile duct cancer in Thailand, screening for it, and the care of its patients.',
    inBrowser: 'Its page opens in your browser. This app takes no payment.',
    open: 'Donate',
    offline: 'Connect to the internet to donate',
  },
};

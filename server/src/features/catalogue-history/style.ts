export const historyStyle = `
  h2 { margin-top: 16px; font-size: 20px }
  h3 { font-size: 17px }
  small { color: #504d43; font-size: 15px; font-weight: 400 }
  form { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; align-items: end }
  input, button { width: 100%; min-height: 48px; padding: 0 12px; border-radius: 8px; font: inherit }
  input { border: 1px solid #7c786b }
  button { grid-column: span 2; border: 0; background: #1b5e20; color: white; font-weight: 600 }
  article { padding: 12px 16px; border: 1px solid #e0dacb; border-radius: 14px; background: white }
  details p { padding: 8px 0; border-top: 1px solid #e0dacb; font-size: 15px }
  .counts { display: flex; flex-wrap: wrap; gap: 6px }
  .counts span { padding: 4px 10px; border-radius: 8px; background: #efeadd; font-size: 15px }
  .withdrawn { color: #a31515 }
  .changed, .expiry { color: #7a4100 }
  .added, .restored, .extended { color: #1b5e20 }
`;

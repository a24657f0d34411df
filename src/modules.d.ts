declare module "*.css";

declare module "*.po" {
  export const messages: import("@lingui/core").Messages;
}

declare module "*.ttf" {
  const assetId: number;
  export default assetId;
}

declare module "*.png" {
  const assetId: number;
  export default assetId;
}

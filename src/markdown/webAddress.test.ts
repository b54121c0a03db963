import { webAddress } from "./webAddress";

test.each([
	["HTTPS://Shop.Example:8443/a?b=1#c", "shop.example:8443", "https://shop.example:8443/a?b=1#c"],
	["https://bank.example@other.example/", "other.example", "https://other.example/"],
	["https://bank.example\\@other.example/", "other.example", "https://other.example/"],
	["http://bаnk.example", "xn--bnk-6cd.example", "http://xn--bnk-6cd.example/"],
])("%s goes to %s", (link, host, url) => {
	expect(webAddress(link)).toEqual({ host, url });
});

test.each(["tel:123", "javascript:void(0)", "hearth://settings", "file:///a", "//a.example", "https://", ""])(
	"%j does not open",
	(link) => {
		expect(webAddress(link)).toBeNull();
	},
);

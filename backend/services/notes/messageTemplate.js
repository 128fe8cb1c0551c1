/** A Mustache template, which escapes every value. Mail programs want their styles inline. */
export const NOTE_HTML = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{subject}}</title>
</head>
<body style="margin:0;padding:12px;background:#f8f8f8;color:#1a1a1a;font:17px/1.5 -apple-system,Roboto,Helvetica,Arial,sans-serif">
<div role="main" style="max-width:560px;margin:0 auto;padding:20px;background:#ffffff;border:1px solid #e0e0e0;border-radius:14px;overflow-wrap:anywhere">
{{#stable}}<p style="margin:0 0 16px;color:#6200ee;font-size:14px;font-weight:700">{{.}}</p>{{/stable}}
<h1 style="margin:0;font-size:26px;line-height:1.2">{{#horse}}{{.}}{{/horse}}{{^horse}}{{title}}{{/horse}}</h1>
{{#horse}}<p style="margin:4px 0 0;color:#555555">{{title}}</p>{{/horse}}
{{#photo}}<img src="cid:{{cid}}" alt="Photo{{#horse}} of {{.}}{{/horse}}" width="560" style="display:block;width:100%;height:auto;margin-top:16px;border-radius:12px">{{/photo}}
{{#paragraphs}}<p style="margin:16px 0 0">{{#lines}}{{#isFurther}}<br>{{/isFurther}}{{text}}{{/lines}}</p>
{{/paragraphs}}
{{#links}}<p style="margin:20px 0 0"><a href="{{url}}" style="display:block;padding:12px 20px;background:#6200ee;color:#ffffff;border-radius:12px;font-weight:700;text-align:center;text-decoration:none">{{label}}</a></p>
{{/links}}
{{#attached}}<p style="margin:16px 0 0;color:#555555">{{.}}</p>
{{/attached}}
{{#signature}}<p style="margin:24px 0 0;padding-top:16px;border-top:1px solid #e0e0e0;color:#555555">{{#lines}}{{#isFurther}}<br>{{/isFurther}}{{text}}{{/lines}}</p>{{/signature}}
</div>
</body>
</html>`;

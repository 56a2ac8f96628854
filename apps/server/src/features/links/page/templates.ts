// `<%= %>` escapes its value. `<%~ %>` does not, and is only ever given our own markup.

const LAYOUT = `<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex, nofollow">
    <meta name="theme-color" content="#080D14">
    <meta property="og:site_name" content="Stowgate">
    <meta property="og:title" content="<%= it.heading %>">
    <title><%= it.heading %> · Stowgate</title>
    <link rel="icon" href="<%= it.logoUrl %>">
    <link rel="stylesheet" href="<%= it.stylesPath %>">
</head>
<body>
    <main class="card">
        <%~ it.body %>
        <p class="notice" id="unfinished"<% if (!it.unfinishedPath) { %> hidden<% } %>>
            Your last download has not finished.
            <a id="restart" href="<%= it.unfinishedPath ?? '' %>">Start it again</a> without using another download.
        </p>
    </main>
    <footer><img src="<%= it.logoUrl %>" alt="" width="24" height="24">Sent with Stowgate</footer>
</body>
</html>`;

const DOWNLOAD = `<% layout('@layout') %>
<header>
    <p class="overline"><%= it.companyName %></p>
    <h1><%= it.heading %></h1>
</header>
<div class="file">
    <span class="tile"><%~ it.fileName === null ? it.icons.lock : it.icons.file %></span>
    <div>
        <p class="name" id="name"><%= it.fileName ?? 'Protected file' %></p>
        <p class="detail"><%= it.size %></p>
    </div>
</div>
<dl>
    <dt>Expires</dt>
    <dd><time id="expiry" datetime="<%= it.expiresAt.toISOString() %>"><%= it.expiry %></time></dd>
    <dt>Downloads left</dt>
    <dd id="left"><%= it.downloadsLeft ?? 'Unlimited' %></dd>
</dl>
<form id="form" method="post">
    <input id="press" name="press" type="hidden" value="<%= it.press %>">
    <% if (it.fileName === null) { %>
    <div class="field">
        <label for="password">Password</label>
        <input id="password" name="password" type="password" required autocomplete="off" autocapitalize="none"
            spellcheck="false" aria-describedby="fault" aria-invalid="<%= Boolean(it.passwordFault) %>">
        <button id="reveal" type="button" aria-label="Show what I typed" aria-pressed="false" hidden>
            <%~ it.icons.eye %>
        </button>
    </div>
    <% } %>
    <p class="fault" id="fault" role="alert"><%= it.passwordFault ?? '' %></p>
    <button class="button primary" id="download" type="submit"><%~ it.icons.download %>Download</button>
</form>
<div class="progress" id="progress" hidden>
    <progress id="bar" aria-label="Progress" value="0" max="<%= it.sizeBytes %>"></progress>
    <p class="detail" id="amount"></p>
    <button class="button" id="cancel" type="button">Cancel</button>
</div>
<p class="notice" id="status" role="status"></p>
<script src="<%= it.scriptPath %>" defer></script>`;

const REFUSAL = `<% layout('@layout') %>
<div class="refusal">
    <span class="tile"><%~ it.icon %></span>
    <h1><%= it.heading %></h1>
    <p><%= it.advice %><% if (it.wait) { %> Try again in <%= it.wait %>.<% } %></p>
</div>`;

export const TEMPLATES = { '@layout': LAYOUT, '@download': DOWNLOAD, '@refusal': REFUSAL };

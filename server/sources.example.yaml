# Copy this file, keep the sources that you have the right to use, and set SOURCES_FILE to the copy's path.
# docs/sources.md describes every key. None of these addresses has been checked against the live service.

publishers:
  egx: { ar: البورصة المصرية, en: Egyptian Exchange }
  alborsaanews.com: { ar: جريدة البورصة, en: Al Borsa }
  amwalalghad.com: { ar: أموال الغد, en: Amwal Al Ghad }
  dailynewsegypt.com: { ar: ديلي نيوز إيجيبت, en: Daily News Egypt }
  enterpriseam.com: { ar: إنتربرايز, en: EnterpriseAM }
  hapijournal.com: { ar: جريدة حابي, en: Hapi Journal }

sources:
  # The exchange licenses its data through EGID. Enable these two with the address and headers of your agreement.
  # The service behind the exchange's own site is https://beta.egx.com.eg/api/bff/egx/.
  #
  # - name: egx-filings
  #   type: egx-filings
  #   url: https://exchange.example/api/
  #   headers: { X-Api-Key: your-key }
  #   documentsOrigin: https://exchange.example
  #   publisher: egx
  #   official: true
  #
  # - name: egx-quotes
  #   type: egx-quotes
  #   url: https://exchange.example/api/
  #   headers: { X-Api-Key: your-key }
  #   publisher: egx
  #   official: true

  - name: al-borsa
    type: rss
    url: https://www.alborsaanews.com/feed
    publisher: alborsaanews.com
    official: false

  - name: hapi-journal
    type: rss
    url: https://hapijournal.com/feed/
    publisher: hapijournal.com
    official: false

  - name: amwal-al-ghad-ar
    type: rss
    url: https://amwalalghad.com/feed/atom/
    publisher: amwalalghad.com
    official: false

  - name: amwal-al-ghad-en
    type: rss
    url: https://en.amwalalghad.com/feed/
    publisher: amwalalghad.com
    official: false

  - name: enterprise
    type: rss
    url: https://enterpriseam.com/egypt/feed/
    publisher: enterpriseam.com
    official: false

  - name: daily-news-egypt
    type: rss
    url: https://www.dailynewsegypt.com/category/business/feed/
    publisher: dailynewsegypt.com
    official: false

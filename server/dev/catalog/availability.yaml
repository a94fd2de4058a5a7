# Invented offers: profile name -> region -> TMDB offer type -> service names.
classics:
  US: {flatrate: [Criterion Channel, HBO Max], free: [Kanopy], rent: &stores [Apple TV, Amazon Video], buy: [Apple TV]}
  GB: {flatrate: [BFI Player], rent: [Curzon Home Cinema, Apple TV], buy: *stores}
  CA: {flatrate: [Criterion Channel], free: [Kanopy], rent: *stores, buy: [Apple TV]}
  AU: {free: [Kanopy], ads: [SBS On Demand], rent: *stores, buy: [Apple TV]}
  DE: {flatrate: [MUBI], free: [Arte], rent: *stores, buy: *stores}
  FR: {flatrate: [LaCinetek], free: [Arte], rent: [Canal VOD, Apple TV], buy: [Apple TV]}

arthouse:
  US: {flatrate: [Criterion Channel, MUBI], rent: *stores, buy: *stores}
  GB: {flatrate: [MUBI, BFI Player], rent: [Curzon Home Cinema], buy: [Apple TV]}
  CA: {flatrate: [MUBI, Criterion Channel], rent: [Apple TV], buy: [Apple TV]}
  AU: {flatrate: [MUBI], ads: [SBS On Demand], rent: [Apple TV], buy: [Apple TV]}
  DE: {flatrate: [MUBI, Sooner], rent: *stores, buy: *stores}
  FR: {flatrate: [MUBI, Sooner], rent: [Canal VOD, Orange VOD], buy: [Canal VOD]}

independent:
  US: {flatrate: [Hulu], free: [Kanopy, Hoopla], rent: *stores, buy: *stores}
  GB: {flatrate: [MUBI], ads: [Channel 4], rent: *stores, buy: [Sky Store]}
  CA: {flatrate: [Crave], free: [Hoopla], rent: *stores, buy: *stores}
  AU: {flatrate: [Stan], free: [ABC iview], rent: *stores, buy: *stores}
  DE: {flatrate: [Sooner], free: [ARD Mediathek], rent: *stores, buy: *stores}
  FR: {flatrate: [Canal+], rent: [Orange VOD, Apple TV], buy: [Apple TV]}

mainstream:
  US: &mainstream {flatrate: [Netflix], rent: [Apple TV, Amazon Video, YouTube], buy: *stores}
  GB: {flatrate: [Netflix], free: [BBC iPlayer], rent: *stores, buy: [Sky Store, Apple TV]}
  CA: *mainstream
  AU: {flatrate: [Netflix, Stan], rent: *stores, buy: *stores}
  DE: {flatrate: [Netflix, RTL+], rent: [MagentaTV, Apple TV], buy: *stores}
  FR: *mainstream

studio:
  US: {flatrate: [HBO Max, Amazon Prime Video], rent: *stores, buy: *stores}
  GB: {flatrate: [Amazon Prime Video, Sky Go], rent: [Rakuten TV, Apple TV], buy: [Sky Store]}
  CA: {flatrate: [Crave, Amazon Prime Video], rent: *stores, buy: *stores}
  AU: {flatrate: [BINGE, Foxtel Now], rent: *stores, buy: *stores}
  DE: {flatrate: [WOW, Amazon Prime Video], rent: *stores, buy: *stores}
  FR: {flatrate: [Canal+, Amazon Prime Video], rent: [Canal VOD], buy: *stores}

family:
  US: &family {flatrate: [Disney Plus], rent: *stores, buy: *stores}
  GB: *family
  CA: *family
  AU: *family
  DE: *family
  FR: *family

horror:
  US: &horror {flatrate: [Shudder], ads: [Tubi TV], rent: *stores, buy: *stores}
  GB: {flatrate: [Shudder], ads: [ITVX], rent: *stores, buy: *stores}
  CA: *horror
  AU: *horror
  DE: {ads: [Joyn], rent: *stores, buy: *stores}
  FR: {flatrate: [Shadowz], rent: [Canal VOD], buy: [Apple TV]}

many_services:
  US: &many_services
    flatrate: [Netflix, Amazon Prime Video, HBO Max, Paramount Plus, MUBI, Netflix Standard with Ads]
    ads: [Plex, Pluto TV, Tubi TV]
    rent: [Apple TV, Amazon Video, Google Play Movies, YouTube]
    buy: [Apple TV, Amazon Video, Google Play Movies]
  GB: *many_services
  CA: *many_services
  AU: *many_services
  DE: *many_services
  FR: *many_services

rent_only:
  US: &rent_only {rent: *stores}
  GB: *rent_only
  CA: *rent_only
  AU: *rent_only
  DE: *rent_only
  FR: *rent_only

no_offers: {}

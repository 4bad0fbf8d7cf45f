// Pet places in Thailand. Save the answer as JSON, then run `petcare import` on it.
[out:json][timeout:600];
area["ISO3166-1"="TH"][admin_level=2]->.thailand;
(
  nwr[amenity~"veterinary|animal_boarding"](area.thailand);
  nwr[shop~"(^|;)pet"](area.thailand);
  nwr[dog~"^(yes|leashed|unleashed|designated)$"](area.thailand);
  nwr[pets~"^(yes|leashed|unleashed|designated)$"](area.thailand);
  nwr[pets_allowed~"^(yes|leashed|unleashed|designated)$"](area.thailand);
  // Places that have closed, so that a later import takes them off the map.
  nwr["disused:amenity"~"veterinary|animal_boarding"](area.thailand);
  nwr["was:amenity"~"veterinary|animal_boarding"](area.thailand);
  nwr["disused:shop"~"^pet"](area.thailand);
  nwr["was:shop"~"^pet"](area.thailand);
);
out center;

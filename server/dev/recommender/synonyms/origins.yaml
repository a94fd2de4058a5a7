# Catalog tag: the comma-separated phrases that also request it.
American: america, usa
Argentine: argentina, argentinian, latin american, south american
Australian: australia, aussie
Brazilian: brazil, latin american, south american
British: britain, uk, england, scottish, scotland
Canadian: canada
Chinese: china, mandarin, asian
Danish: denmark, scandinavian, nordic, european
Finnish: finland, nordic
French: france, european, foreign, subtitles
German: germany, berlin, european, foreign, subtitles
Hong Kong: cantonese, asian, foreign, subtitles
Indian: india
Indonesian: indonesia
Iranian: iran, persian, middle eastern, foreign, subtitles
Irish: ireland
Italian: italy, european, foreign, subtitles
Japanese: japan, asian, foreign, subtitles
Korean: korea, south korean, asian, foreign, subtitles
Mauritanian: mauritania, african, africa
Mexican: mexico, latin american
Norwegian: norway, scandinavian, nordic
Polish: poland, eastern european
Senegalese: senegal, african, africa
Soviet: russian, russia, ussr, eastern european, foreign, subtitles
Spanish: spain, european
Swedish: sweden, scandinavian, nordic, european, foreign, subtitles

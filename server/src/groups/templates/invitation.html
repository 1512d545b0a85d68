<h1>You're invited to an equb <span lang="am">ወደ እቁብ ተጋብዘዋል</span></h1>
<p>Join code · <span lang="am">የመቀላቀያ ኮድ</span></p>
<code>{{code}}</code>
<a href="zur://join/{{code}}">Open in Zur · <span lang="am">በዙር ይክፈቱ</span></a>
<p>Or open Zur, go to Groups, then Discover, and choose Join by code. You'll see the terms before you join.</p>
<p lang="am">ወይም ዙርን ከፍተው በ«እቁቦች» ሥር «ያስሱ»ን ከዚያም «በኮድ ይቀላቀሉ»ን ይምረጡ። ከመቀላቀልዎ በፊት ውሉን ያያሉ።</p>
